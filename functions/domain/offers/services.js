/** The services of the price list. An offer line copies a service's `label` and `unit`. */
const SERVICE_GROUPS = {
  edge: {
    straight: ['حرف عدل', 'linear_m'],
    bevel: ['حرف مشطوف', 'linear_m'],
    half_bullnose: ['حرف نصف ملفوف', 'linear_m'],
    bullnose: ['حرف ملفوف', 'linear_m'],
  },
  cutout: {
    sink: ['فتحة حوض', 'cutout'],
    hob: ['فتحة بوتاجاز', 'cutout'],
    tap: ['فتحة خلاط', 'cutout'],
  },
  finish: {
    polished: ['تشطيب لامع', 'm2'],
    honed: ['تشطيب مطفي', 'm2'],
    flamed: ['تشطيب محروق', 'm2'],
    brushed: ['تشطيب معتّق', 'm2'],
  },
  installation: {
    floor: ['تركيب الأرضيات', 'm2'],
    wall: ['تركيب الحوائط', 'm2'],
    facade: ['تركيب الواجهات', 'm2'],
    skirting: ['تركيب الوزرة', 'linear_m'],
    tread: ['تركيب نوائم السلم', 'linear_m'],
    riser: ['تركيب قوائم السلم', 'linear_m'],
    sill: ['تركيب جلسات الشبابيك', 'linear_m'],
    threshold: ['تركيب عتب الأبواب', 'linear_m'],
    worktop: ['تركيب رخامة المطبخ', 'm2'],
    vanity: ['تركيب رخامة الحوض', 'm2'],
    other: ['تركيب بنود أخرى', 'm2'],
  },
  supply: { delivery: ['نقل', 'trip'], sample: ['عينة', 'piece'] },
};

export const getServiceId = (group, name) => `${group}_${name}`;

/** `{ [serviceId]: { group, label, unit } }`, in the order of display. */
export const SERVICES = Object.fromEntries(
  Object.entries(SERVICE_GROUPS).flatMap(([group, services]) =>
    Object.entries(services).map(([name, [label, unit]]) => [
      getServiceId(group, name),
      { group, label, unit },
    ]),
  ),
);

export const SERVICE_IDS = Object.keys(SERVICES);
export const SERVICE_UNITS = ['m2', 'linear_m', 'piece', 'cutout', 'trip'];

export const isInstallationLine = (line) => SERVICES[line.serviceId]?.group === 'installation';
