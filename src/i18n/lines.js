import { MAX_DIMENSION_CM } from '@marmar/domain/constants';
import {
  MAX_ALTERNATIVES,
  MAX_CUTOUTS,
  MAX_DOOR_COUNT,
  MAX_DOOR_WIDTH_CM,
  MAX_RISER_HEIGHT_CM,
  MAX_ROOMS,
  MAX_SKIRTING_HEIGHT_CM,
  MAX_SPLASH_HEIGHT_CM,
  MAX_STEP_COUNT,
  MAX_TREAD_DEPTH_CM,
  MAX_WORKTOP_DEPTH_CM,
  MIN_DOOR_WIDTH_CM,
  MIN_RISER_HEIGHT_CM,
  MIN_STAIR_WIDTH_CM,
  MIN_TREAD_DEPTH_CM,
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
  purpose: 'الاستخدام',
  finish: 'التشطيب',
  edge: 'الحرف',
  anyEdge: 'غير محدد',
  finishAndEdge: 'التشطيب والحرف',
  remove: (name) => `حذف ${name}`,
  slab: (productName, sizeText) => `لوح ${productName} (${sizeText})`,
  exceedsSlab: (slabText) => `المقاس أكبر من ${slabText}، ولا يُقص قطعة واحدة.`,
  addAlternative: 'سعّر خامة بديلة',
  chooseAlternative: 'سعّر هذا البند بخامة أخرى أيضًا',
  availableIn: (thicknessTexts) => `الخامات المتاحة بسُمك ${thicknessTexts.join(' و')}`,
  alternativeDetail: (names) => `بديل مطلوب: ${names.join('، ')}`,
  removeAlternative: (name) => `حذف البديل ${name}`,
  priceInAll: (count) => (count === 2 ? 'سعّر كمية واحدة بالخامتين' : 'سعّر كمية واحدة بكل الخامات'),
  addAndContinue: 'حفظ وبند آخر',
  chooseStone: 'اختر خامة البند',
  addedSoFar: (lineCountText) => `في الطلب حتى الآن ${lineCountText}`,
  restored: 'استعدنا ما كتبته',
  unfinished: (name) => `لم تحفظ بند «${name}» بعد.`,
  unfinishedReminder: 'لديك بند لم تحفظه. أكمله من السلة.',
  resume: 'أكمل البند',
  showCart: 'عرض السلة',
};

export const samples = {
  prompt: 'تريد أن تراها على الطبيعة؟',
  add: 'اطلب عينة',
  added: (name) => `أُضيفت عينة «${name}» إلى السلة`,
  inCart: 'العينة في السلة، وتُرسل مع طلبك.',
  hint: 'قطعة صغيرة واحدة ترى عليها اللون والتشطيب.',
};

export const rooms = {
  edit: 'عدّل الغرف',
  addSkirting: 'أضف وزرة بمحيط الغرف',
  doorCount: 'عدد الأبواب',
  doorWidth: 'عرض الباب',
  skirtingHeight: 'ارتفاع الوزرة',
  skirtingLength: 'الوزرة بعد خصم الأبواب',
  withSkirting: (lengthText) => `مع وزرة ${lengthText}`,
  quantityOverridden: (quantityText) =>
    `كمية البند الآن ${quantityText}، وليست مساحة هذه الغرف. اعتماد المساحة يستبدلها.`,
};

export const stairs = {
  title: 'درج',
  stepCount: 'عدد الدرجات',
  width: 'عرض الدرج',
  treadDepth: 'عمق النائمة',
  riserHeight: 'ارتفاع القائمة',
  treadThickness: 'سُمك النائمة',
  riserThickness: 'سُمك القائمة',
  diagram: 'رسم الدرج: النائمة سطح الدرجة الأفقي، والقائمة وجهها الرأسي، والعرض من جانب إلى جانب.',
};

export const worktop = {
  drawing: 'رسم الرخامة',
  draw: 'ارسم الرخامة',
  skipDrawing: 'كمية بلا رسم',
  measuringHint: 'قِس كل ضلع على الحائط',
  shape: 'الشكل',
  runLength: (runNumber) => `طول الضلع ${runNumber}`,
  depth: 'العمق',
  splashHeight: 'ارتفاع الوزرة',
  cutouts: 'الفتحات',
  cutoutHint: 'مواضع الفتحات في الرسم تقريبية.',
  addCutout: (typeName) => `أضف فتحة ${typeName}`,
  cutoutRun: (typeName) => `ضلع فتحة ${typeName}`,
  exposedEndCount: 'أطراف ظاهرة، لا يسترها حائط',
  exposedEndChoices: ['لا يوجد', 'طرف واحد', 'الطرفان'],
  edgeLength: (lengthText) => `طول الحرف ${lengthText}`,
  needsJoint: (slabText) => `تلزم وصلة، لأن المقاس أكبر من ${slabText}.`,
  runsNeedJoint: (runNumbers, slabText) =>
    `تلزم وصلة في الضلع ${runNumbers.join(' والضلع ')}، لأن المقاس أكبر من ${slabText}.`,
  shapes: ['مستقيمة', 'شكل L', 'شكل U'],
  cutoutTypes: { sink: 'حوض', hob: 'بوتاجاز', tap: 'خلاط' },
  depthDetail: (depthText) => `عمق ${depthText}`,
  splashDetail: (heightText) => `وزرة ${heightText}`,
  exposedEnds: { 1: 'طرف ظاهر', 2: 'طرفان ظاهران' },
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
  'room-limit': `الحد الأقصى ${MAX_ROOMS} غرفة`,
  'door-count-range': `أدخل عددًا صحيحًا من 0 إلى ${MAX_DOOR_COUNT}`,
  'door-width-range': `أدخل عرضًا من ${MIN_DOOR_WIDTH_CM} إلى ${MAX_DOOR_WIDTH_CM} سنتيمتر`,
  'doors-exceed-perimeter': 'الأبواب أطول من محيط الغرف',
  'skirting-height-range': `أدخل ارتفاعًا من 1 إلى ${MAX_SKIRTING_HEIGHT_CM} سنتيمتر`,
  'step-count-range': `أدخل عددًا صحيحًا من 1 إلى ${MAX_STEP_COUNT}`,
  'stair-width-range': `أدخل عرضًا من ${MIN_STAIR_WIDTH_CM} إلى ${MAX_DIMENSION_CM} سنتيمتر`,
  'tread-depth-range': `أدخل عمقًا من ${MIN_TREAD_DEPTH_CM} إلى ${MAX_TREAD_DEPTH_CM} سنتيمتر`,
  'riser-height-range': `أدخل ارتفاعًا من ${MIN_RISER_HEIGHT_CM} إلى ${MAX_RISER_HEIGHT_CM} سنتيمتر`,
  'alternatives-invalid': `اختر خامات بديلة مختلفة، بحد أقصى ${MAX_ALTERNATIVES}`,
  'alternative-unavailable': 'خامة بديلة غير متاحة بهذا السُمك. احذفها أو غيّر السُمك.',
};
