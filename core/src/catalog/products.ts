export const MEDICATION_FORMS = ['injection', 'oral'] as const;
export type MedicationForm = (typeof MEDICATION_FORMS)[number];

export type Ingredient =
  'semaglutide' | 'tirzepatide' | 'dulaglutide' | 'liraglutide' | 'orforglipron';

export interface MedicationProduct {
  id: string;
  name: string;
  ingredient: Ingredient;
  form: MedicationForm;
  defaultScheduleType: 'weekly' | 'daily';
  /** Entry shortcuts in ascending order, not a suggested sequence. */
  strengthsMg: readonly number[];
}

/** US adult labels as of November 2026. */
export const MEDICATION_PRODUCTS: readonly MedicationProduct[] = [
  {
    id: 'wegovy',
    name: 'Wegovy',
    ingredient: 'semaglutide',
    form: 'injection',
    defaultScheduleType: 'weekly',
    strengthsMg: [0.25, 0.5, 1, 1.7, 2.4, 7.2],
  },
  {
    id: 'ozempic',
    name: 'Ozempic',
    ingredient: 'semaglutide',
    form: 'injection',
    defaultScheduleType: 'weekly',
    strengthsMg: [0.25, 0.5, 1, 2],
  },
  {
    id: 'zepbound',
    name: 'Zepbound',
    ingredient: 'tirzepatide',
    form: 'injection',
    defaultScheduleType: 'weekly',
    strengthsMg: [2.5, 5, 7.5, 10, 12.5, 15],
  },
  {
    id: 'mounjaro',
    name: 'Mounjaro',
    ingredient: 'tirzepatide',
    form: 'injection',
    defaultScheduleType: 'weekly',
    strengthsMg: [2.5, 5, 7.5, 10, 12.5, 15],
  },
  {
    id: 'trulicity',
    name: 'Trulicity',
    ingredient: 'dulaglutide',
    form: 'injection',
    defaultScheduleType: 'weekly',
    strengthsMg: [0.75, 1.5, 3, 4.5],
  },
  {
    id: 'saxenda',
    name: 'Saxenda',
    ingredient: 'liraglutide',
    form: 'injection',
    defaultScheduleType: 'daily',
    strengthsMg: [0.6, 1.2, 1.8, 2.4, 3],
  },
  {
    id: 'victoza',
    name: 'Victoza',
    ingredient: 'liraglutide',
    form: 'injection',
    defaultScheduleType: 'daily',
    strengthsMg: [0.6, 1.2, 1.8],
  },
  {
    id: 'wegovy_tablets',
    name: 'Wegovy tablets',
    ingredient: 'semaglutide',
    form: 'oral',
    defaultScheduleType: 'daily',
    strengthsMg: [1.5, 4, 9, 25],
  },
  {
    id: 'ozempic_tablets',
    name: 'Ozempic tablets',
    ingredient: 'semaglutide',
    form: 'oral',
    defaultScheduleType: 'daily',
    strengthsMg: [1.5, 4, 9],
  },
  {
    id: 'rybelsus',
    name: 'Rybelsus',
    ingredient: 'semaglutide',
    form: 'oral',
    defaultScheduleType: 'daily',
    strengthsMg: [3, 7, 14],
  },
  {
    id: 'foundayo',
    name: 'Foundayo',
    ingredient: 'orforglipron',
    form: 'oral',
    defaultScheduleType: 'daily',
    strengthsMg: [0.8, 2.5, 5.5, 9, 14.5, 17.2],
  },
];

/** Returns null for a medication that the user typed. */
export function findMedicationProduct(productId: string | null): MedicationProduct | null {
  return MEDICATION_PRODUCTS.find((product) => product.id === productId) ?? null;
}
