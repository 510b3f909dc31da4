import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext.ts';
import { useForegroundListener } from '../time/index.ts';
import { useHealthImport } from './useHealthImport.ts';

/** Imports after the first render and on each foreground; a failure waits for the next one. */
export function HealthImporter(): ReactNode {
  const { crashReporter } = useServices();
  const importHealthData = useHealthImport();

  function startImport(): void {
    importHealthData().catch(crashReporter.recordError);
  }

  const startLaunchImport = useEffectEvent(startImport);
  useEffect(() => startLaunchImport(), []);
  useForegroundListener(startImport);
  return null;
}
