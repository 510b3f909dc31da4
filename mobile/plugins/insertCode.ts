import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

interface Insertion {
  /** Marks the inserted block, so that a second prebuild replaces it. */
  tag: string;
  code: string;
}

/** Inserts `code` above the first line that matches `anchor`, and throws when none does. */
export function insertCode(source: string, anchor: RegExp, { tag, code }: Insertion): string {
  return CodeGenerator.mergeContents({
    src: source,
    newSrc: code,
    tag,
    anchor,
    offset: 0,
    comment: '//',
  }).contents;
}

/** Runs Swift code at each iOS launch, before React Native starts. */
export const withLaunchCode: ConfigPlugin<Insertion> = (config, insertion) =>
  withAppDelegate(config, (modConfig) => {
    const file = modConfig.modResults;
    file.contents = insertCode(file.contents, /let delegate = ReactNativeDelegate\(\)/, insertion);
    return modConfig;
  });
