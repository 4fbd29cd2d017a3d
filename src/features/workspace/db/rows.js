// Conversions between the project held in Redux and its database rows.

const encodeJson = value => (value === null ? null : JSON.stringify(value));
const decodeAnchor = (px, py) => (px === null ? null : { px, py });
const compareOrder = (first, second) => first.order - second.order;

/** Leaves out `updated_at`, which is the time of the save. */
export function encodeProjectRow(project) {
  return {
    id: project.id,
    name: project.name,
    image_path: project.imagePath,
    image_width: project.imageWidth,
    image_height: project.imageHeight,
    working_image_path: project.workingImagePath,
    crop1: encodeJson(project.geometry.crop1),
    corners: encodeJson(project.geometry.corners),
    quarter_turns: project.geometry.quarterTurns,
    rotation_deg: project.geometry.rotationDeg,
    crop2: encodeJson(project.geometry.crop2),
    step: project.step,
    furthest_step: project.furthestStep,
    decimals: project.decimals,
    has_chosen_decimals: project.hasChosenDecimals,
    created_at: Date.parse(project.createdAt),
  };
}

export function encodeAxisRow(projectId, axis) {
  return {
    id: `${projectId}.${axis.kind}`,
    project_id: projectId,
    kind: axis.kind,
    title: axis.title,
    unit: axis.unit,
    scale: axis.scale,
    p1_px: axis.p1?.px ?? null,
    p1_py: axis.p1?.py ?? null,
    v1: axis.v1,
    p2_px: axis.p2?.px ?? null,
    p2_py: axis.p2?.py ?? null,
    v2: axis.v2,
  };
}

export function encodeSeriesRow(projectId, { id, label, color, order, keepDrawingOrder }) {
  return { id, project_id: projectId, label, color, order, keep_drawing_order: keepDrawingOrder };
}

export function encodePointRow(seriesId, { id, px, py, order }) {
  return { id, series_id: seriesId, px, py, order };
}

function decodeAxis(row) {
  return {
    kind: row.kind,
    title: row.title,
    unit: row.unit,
    scale: row.scale,
    p1: decodeAnchor(row.p1_px, row.p1_py),
    v1: row.v1,
    p2: decodeAnchor(row.p2_px, row.p2_py),
    v2: row.v2,
  };
}

export function decodeSeries(row, pointRows) {
  return {
    id: row.id,
    label: row.label,
    color: row.color,
    order: row.order,
    keepDrawingOrder: Boolean(row.keep_drawing_order),
    points: pointRows.map(({ id, px, py, order }) => ({ id, px, py, order })).sort(compareOrder),
  };
}

export function decodeProject(row, axisRows, series) {
  return {
    id: row.id,
    name: row.name,
    imagePath: row.image_path,
    imageWidth: row.image_width,
    imageHeight: row.image_height,
    workingImagePath: row.working_image_path,
    geometry: {
      crop1: JSON.parse(row.crop1),
      corners: JSON.parse(row.corners),
      quarterTurns: row.quarter_turns,
      rotationDeg: row.rotation_deg,
      crop2: JSON.parse(row.crop2),
    },
    step: row.step,
    furthestStep: row.furthest_step,
    decimals: row.decimals,
    hasChosenDecimals: Boolean(row.has_chosen_decimals),
    createdAt: new Date(row.created_at).toISOString(),
    axes: Object.fromEntries(axisRows.map(axisRow => [axisRow.kind, decodeAxis(axisRow)])),
    series: [...series].sort(compareOrder),
  };
}

export function decodeSummary(row, seriesCount) {
  return {
    id: row.id,
    name: row.name,
    thumbnailPath: row.working_image_path ?? row.image_path,
    furthestStep: row.furthest_step,
    seriesCount,
    updatedAt: new Date(row.updated_at).toISOString(),
  };
}
