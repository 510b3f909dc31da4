import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins';
import { insertCode } from './insertCode.ts';

function createMethods(privacyUrl: string): string {
  return `  override fun onNewIntent(intent: android.content.Intent) {
    routeHealthPrivacyIntent(intent)
    super.onNewIntent(intent)
  }

  private fun routeHealthPrivacyIntent(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
      intent.action == "android.intent.action.VIEW_PERMISSION_USAGE"
    ) {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${privacyUrl}")
    }
  }`;
}

/** Converts the intents of Health Connect's privacy policy link to a deep link to `/privacy`. */
const withHealthPrivacyRoute: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    const file = modConfig.modResults;
    file.contents = insertCode(file.contents, /super\.onCreate\(/, {
      tag: 'health-privacy-launch',
      code: '    routeHealthPrivacyIntent(intent)',
    });
    file.contents = insertCode(file.contents, /override fun onCreate\(/, {
      tag: 'health-privacy-methods',
      code: createMethods(`${config.scheme}://privacy`),
    });
    return modConfig;
  });

export default withHealthPrivacyRoute;
