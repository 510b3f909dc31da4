import { INJECTION_SITES, type RecordFields, type UnitSystem } from '../records/index.ts';

/** The UK measurement system is mixed, but it states body weight and height in imperial units. */
export function getDefaultUnitSystem(measurementSystem: 'metric' | 'us' | 'uk' | null): UnitSystem {
  return measurementSystem === 'us' || measurementSystem === 'uk' ? 'imperial' : 'metric';
}

/** Returns the profile of a user who skipped every optional question. */
export function createEmptyProfileFields(unitSystem: UnitSystem): RecordFields<'profile'> {
  return {
    unitSystem,
    enabledSites: [...INJECTION_SITES],
    displayName: null,
    birthYear: null,
    sex: null,
    heightCm: null,
    startWeightKg: null,
    startWeightDate: null,
    goalWeightKg: null,
    fitnessLevel: null,
    equipment: null,
    location: null,
    proteinTargetG: null,
    calorieTargetKcal: null,
  };
}
