import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** A scanner that connects or sleeps can change Android's `navigation`, which restarts an activity that does not list it. */
const withoutScannerRestart: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const handled = new Set(activity['android:configChanges']?.split('|')).add('navigation');
    activity['android:configChanges'] = [...handled].join('|');
    return mod;
  });

export default withoutScannerRestart;
