/**
 * WebKit neither repeats a table header on each page nor keeps a table row whole. So each row
 * becomes a block, and a script measures the rows and starts each page with a copy of the header.
 */
import { PRINT_PAGE } from '../../theme/printPage';

const { width, height, margins } = PRINT_PAGE;
const CONTENT_WIDTH = width - margins.left - margins.right;
// The 2% reserve absorbs rounding between the screen layout and the print layout.
const PAGE_ASPECT_RATIO = (0.98 * (height - margins.top - margins.bottom)) / CONTENT_WIDTH;

// WebKit scales the fixed body width to the printable area. The script is a string because Hermes
// keeps no function source.
const PAGINATION_MARKUP = `
<style>
body { width: ${CONTENT_WIDTH}pt; }
table, thead, tbody, tr { display: block; }
tr { display: flex; }
th:not([class]), td:not([class]) { flex: 1; min-width: 0; }
</style>
<script>
// Forcing a layout starts the font loads, which then delay the load event.
document.body.offsetHeight;
addEventListener('load', () => {
  const pageHeight = document.body.offsetWidth * ${PAGE_ASPECT_RATIO};
  const header = document.querySelector('.lines thead');
  let pageTop = document.body.getBoundingClientRect().top;
  for (const row of document.querySelectorAll('.lines tbody tr + tr')) {
    if (row.getBoundingClientRect().bottom - pageTop <= pageHeight) continue;
    const headerCopy = header.cloneNode(true);
    headerCopy.style.breakBefore = 'page';
    row.before(headerCopy);
    pageTop = headerCopy.getBoundingClientRect().top;
  }
});
</script>`;

export function addWebKitPagination(html) {
  return html.replace('</body>', () => `${PAGINATION_MARKUP}</body>`);
}
