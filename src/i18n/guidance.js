export const guidance = {
  care: 'العناية',
  /** By type, then finish. */
  careLines: {
    marble: {
      polished: 'ماء ومنظف متعادل؛ الليمون والخل يطفئان لمعته.',
      honed: 'يتشرّب البقع، فاعزله سنويًا وأبعد عنه الأحماض.',
      flamed: 'اغسله بفرشاة وماء دون أحماض، واعزله سنويًا.',
      brushed: 'فرشاة ناعمة ومنظف غير حمضي، وعازل كل سنة.',
    },
    granite: {
      polished: 'يكفيه الماء والصابون، وأرضيته زلقة عند البلل.',
      honed: 'تظهر عليه الزيوت، فامسحها فورًا واعزله سنويًا.',
      flamed: 'خشن يقاوم الانزلاق، ويُغسل بفرشاة وماء.',
      brushed: 'فرشاة ناعمة وصابون، وعازل يحميه من الزيوت.',
    },
  },
  tierLabel: (name, tier, tierCount) => `مستوى السعر: ${name}، ${tier} من ${tierCount}`,
  unsuitableUse: (name, useText, usesText) =>
    `لا نرشّح «${name}» لل${useText}، وهي أنسب لـ: ${usesText}. يمكنك طلبها مع ذلك.`,
};

export const tierProposal = {
  title: 'مستويات السعر',
  limits: 'حدود المستويات بالجنيه',
  hint: 'اقترحناها من سعر المتر بسُمك 20 مم، ويمكنك تعديلها. يرى العملاء المستوى وحده، دون الأسعار والحدود.',
  limitLabel: (tierName) => `${tierName} حتى`,
  replaceTiers: (countText) => `غيّر أيضًا ما له مستوى مختلف (${countText})`,
  changes: 'ما سيتغيّر',
  noChanges: 'لا توجد خامات يتغيّر مستواها.',
  noTier: 'بلا مستوى',
  estimatedPrice: (priceText) => `${priceText}، مقدّر من سُمك آخر`,
  unpriced: (countText) => `ما ليس له سعر يبقى كما هو: ${countText}.`,
  apply: (countText) => `تطبيق: ${countText}`,
  applying: 'جارٍ حفظ المستويات',
  complete: (countText) => `حُفظ مستوى السعر: ${countText}`,
  skipped: (names) => `لم تتغيّر لأنها عُدّلت بعد المعاينة أو تحتاج بياناتها إلى تصحيح: ${names}`,
  emptyTitle: 'لا توجد أسعار نقترح منها',
  emptyHint: 'أدخل أسعار الخامات أو استورد قائمة الأسعار أولًا.',
};

export const tierErrors = { 'tier-limit-order': 'لا يقل عن حد المستوى السابق.' };
