import type { UnitSystem } from '../../records/index.ts';
import {
  calculateBmi,
  formatBmi,
  formatHeight,
  formatWeight,
  formatWeightChange,
  type WeightBaseline,
} from '../../weight/index.ts';
import type { WeightSection } from '../data/weightSection.ts';
import { NONE_RECORDED } from '../layout/blocks.ts';
import type { CardText } from './CardText.ts';
import { formatFullDate, formatPercentChange, formatWithKilograms } from '../formatValues.ts';

function formatHeadline({ loss, entries }: WeightSection, unitSystem: UnitSystem): string {
  if (!loss) return entries.length > 0 ? 'No earlier baseline' : NONE_RECORDED;
  const change = formatWithKilograms(formatWeightChange, -loss.lossKg, unitSystem);
  const percent = formatPercentChange(loss);
  return unitSystem === 'metric' ? `${change} (${percent})` : `${change}, ${percent}`;
}

export function formatWeightCard(weight: WeightSection, unitSystem: UnitSystem): CardText {
  const { baseline, heightCm, fivePercentDate, loss } = weight;
  const latest = weight.entries.at(-1);

  function formatWeighIn(label: string, { weightKg, date }: WeightBaseline): string {
    const bmi = calculateBmi({ weightKg, heightCm });
    const bmiText = bmi === null ? '' : `, BMI ${formatBmi(bmi)}`;
    const valueText = formatWithKilograms(formatWeight, weightKg, unitSystem) + bmiText;
    const dateText = date ? formatFullDate(date) : 'undated';
    return unitSystem === 'metric'
      ? `${label} ${valueText}, ${dateText}`
      : `${label}, ${dateText}:\n${valueText}`;
  }

  return {
    title: 'Weight change from baseline',
    headline: formatHeadline(weight, unitSystem),
    lines: [
      baseline && formatWeighIn('Baseline', baseline),
      latest ? formatWeighIn('Latest', latest) : baseline && 'No weigh-in in this period',
      fivePercentDate
        ? `5% loss first reached ${formatFullDate(fivePercentDate)}`
        : loss && '5% loss not reached',
      heightCm === null
        ? (baseline ?? latest) && 'No BMI: height not recorded'
        : `Height ${formatHeight(heightCm, unitSystem)}`,
    ],
  };
}
