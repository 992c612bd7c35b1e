/** Generates a one-page PDF of a floor plan. */
const POINTS_PER_METER = 50;
const MARGIN_POINTS = 90;
const ROOMS = [
  { name: 'Reception', x: 0, y: 0, width: 8, depth: 5 },
  { name: 'Living', x: 8, y: 0, width: 5, depth: 5 },
  { name: 'Bedroom 1', x: 0, y: 5, width: 5, depth: 4 },
  { name: 'Bedroom 2', x: 5, y: 5, width: 4, depth: 4 },
  { name: 'Kitchen', x: 9, y: 5, width: 4, depth: 4 },
];

function drawRoom({ name, x, y, width, depth }) {
  const [left, bottom] = [x, y].map((meters) => MARGIN_POINTS + meters * POINTS_PER_METER);
  return [
    `3 w ${left} ${bottom} ${width * POINTS_PER_METER} ${depth * POINTS_PER_METER} re S`,
    `BT /F1 13 Tf ${left + 14} ${bottom + 16} Td (${name}  ${width} x ${depth} m) Tj ET`,
  ];
}

export function createPlanPdf() {
  const drawing = ROOMS.flatMap(drawRoom).join('\n');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 /MediaBox [0 0 842 595] >>',
    '<< /Type /Page /Parent 2 0 R /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}`;
  return Buffer.from(`${body}${crossReferences}${trailer}\n%%EOF\n`);
}
