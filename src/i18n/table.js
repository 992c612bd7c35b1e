import { formatNumber, isolateLtr } from './numbers';

const formatMegabytes = (byteCount) => isolateLtr(`${Math.round(byteCount / 1024 / 1024)} MB`);

export const tableErrors = {
  'table-too-many-rows': ({ maxRowCount }) =>
    `الجدول أكبر من ${formatNumber(maxRowCount)} صف. قسّمه إلى أجزاء أصغر.`,
  'table-too-many-columns': ({ maxColumnCount }) =>
    `الجدول أعرض من ${maxColumnCount} عمودًا. احذف الأعمدة الزائدة.`,
  'table-file-too-large': ({ maxByteCount }) =>
    `حجم الملف أكبر من ${formatMegabytes(maxByteCount)}. احذف الصور والأوراق الزائدة أو قسّمه.`,
  'table-workbook-too-large': ({ maxByteCount }) =>
    `محتوى الملف بعد فك ضغطه أكبر من ${formatMegabytes(maxByteCount)}. انسخ الجدول وحده إلى ملف جديد.`,
  'table-range-too-large': 'في الملف خلايا بعيدة جدًا عن الجدول. انسخ الجدول وحده إلى ملف جديد.',
  'table-cell-too-long': 'في الجدول خلية نصها طويل جدًا. اختصرها وحاول مرة أخرى.',
  'table-file-encrypted': 'الملف محمي بكلمة مرور. افتحه في Excel واحفظه بلا كلمة مرور.',
  'table-file-unsupported':
    'نقرأ الجداول بصيغة XLSX أو XLS أو ODS أو CSV، ولا نقرأ الصور وملفات PDF والمستندات.',
  'table-file-corrupt': 'تعذّرت قراءة الملف. افتحه في Excel واحفظه من جديد بصيغة XLSX.',
};
