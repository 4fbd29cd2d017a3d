/** The least-squares line y(x) through points that are added one at a time. */
export class LineFit {
  constructor(points) {
    this.count = 0;
    this.sumX = 0;
    this.sumY = 0;
    this.sumXX = 0;
    this.sumXY = 0;
    points.forEach(point => this.addPoint(point));
  }

  addPoint({ x, y }) {
    this.count += 1;
    this.sumX += x;
    this.sumY += y;
    this.sumXX += x * x;
    this.sumXY += x * y;
    this.slope =
      (this.count * this.sumXY - this.sumX * this.sumY) /
      (this.count * this.sumXX - this.sumX * this.sumX);
    this.intercept = (this.sumY - this.slope * this.sumX) / this.count;
  }

  /** Requires two points with different x. */
  predictY(x) {
    return this.intercept + this.slope * x;
  }
}
