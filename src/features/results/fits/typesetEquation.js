/**
 * Converts the plain text of `formatEquation` to terms that a line may break between. Each term is a
 * list of runs { text, isRaised }: the typefaces have no superscript minus, so exponents are raised.
 */
export function typesetEquation(equationText) {
  // Braces mark the exponents and a vertical bar marks each break.
  const marked = equationText
    .replace(/ (?=[+-] )(?![^(]*\))/g, ' |')
    .replace(/\*exp\((.*)\)$/, '*|e{$1}')
    .replace(/\^\((.*)\)$/, '{$1}')
    .replace(/\^(\d)/g, '{$1}')
    .replace(/(\d)e\+?(-?\d+)(?![^{]*\})/g, '$1×10{$2}')
    .replace(/\*/g, ' · ')
    .replace(/-/g, '−');
  return marked.split('|').map(term =>
    term
      .split(/[{}]/)
      .map((text, index) => ({ text, isRaised: index % 2 === 1 }))
      .filter(({ text }) => text !== ''),
  );
}
