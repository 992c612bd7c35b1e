import { MAX_DIMENSION_CM } from '@marmar/domain/constants';
import {
  MAX_ALTERNATIVES,
  MAX_CUTOUTS,
  MAX_SPLASH_HEIGHT_CM,
  MAX_WORKTOP_DEPTH_CM,
  MIN_WORKTOP_SIDE_CM,
} from '@marmar/domain/lines/lineConstants';

export const purposes = {
  floor: 'أرضية',
  wall: 'حائط',
  facade: 'واجهة',
  tread: 'نائمة',
  riser: 'قائمة',
  skirting: 'وزرة',
  sill: 'جلسة شباك',
  threshold: 'عتبة باب',
  worktop: 'رخامة مطبخ',
  vanity: 'رخامة حوض',
  sample: 'عينة',
};

export const edgeProfiles = {
  straight: 'حرف عدل',
  bevel: 'مشطوف',
  half_bullnose: 'نصف ملفوف',
  bullnose: 'ملفوف',
};

export const lines = {
  finishDetail: (finishName) => `تشطيب ${finishName}`,
  alternativeDetail: (names) => `بديل: ${names.join(' أو ')}`,
};

export const worktop = {
  shapes: ['مستقيمة', 'شكل L', 'شكل U'],
  cutoutTypes: { sink: 'حوض', hob: 'بوتاجاز', tap: 'خلاط' },
  depthDetail: (depthText) => `عمق ${depthText}`,
  splashDetail: (heightText) => `وزرة ${heightText}`,
  exposedEnds: ['بلا طرف ظاهر', 'طرف ظاهر', 'طرفان ظاهران'],
  cutout: (typeName) => `فتحة ${typeName}`,
  cutoutOnRun: (cutoutText, runNumber) => `${cutoutText} في الضلع ${runNumber}`,
};

export const lineErrors = {
  'purpose-invalid': 'اختر الاستخدام من القائمة',
  'finish-invalid': 'اختر التشطيب من القائمة',
  'edge-profile-invalid': 'اختر شكل الحرف من القائمة',
  'sample-unit-invalid': 'تُطلب العينة بالقطعة',
  'worktop-invalid': 'بيانات الرخامة غير صالحة. راجع شكلها وفتحاتها.',
  'run-length-range': `أدخل طولًا من ${MIN_WORKTOP_SIDE_CM} إلى ${MAX_DIMENSION_CM} سنتيمتر`,
  'run-too-short': 'الضلع أقصر من عمق الركن. قِسه على الحائط حتى الزاوية.',
  'worktop-depth-range': `أدخل عمقًا من ${MIN_WORKTOP_SIDE_CM} إلى ${MAX_WORKTOP_DEPTH_CM} سنتيمتر`,
  'splash-height-range': `أدخل ارتفاعًا من 0 إلى ${MAX_SPLASH_HEIGHT_CM} سنتيمتر`,
  'cutout-limit': `الحد الأقصى ${MAX_CUTOUTS} فتحات`,
  'alternatives-invalid': `اختر خامات بديلة مختلفة، بحد أقصى ${MAX_ALTERNATIVES}`,
  'alternative-unavailable': 'خامة بديلة غير متاحة بهذا السُمك. احذفها أو غيّر السُمك.',
};
