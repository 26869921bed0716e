import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

const DRAWABLE_PATH = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

/** Copies `image`, a white 96 px silhouette, to the Android drawable `notification_icon`. */
const withNotificationIcon: ConfigPlugin<{ image: string }> = (config, { image }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(join(projectRoot, image), join(platformProjectRoot, DRAWABLE_PATH));
      return modConfig;
    },
  ]);

export default withNotificationIcon;
