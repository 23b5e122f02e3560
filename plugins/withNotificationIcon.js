const {cp} = require('node:fs/promises');
const path = require('node:path');
const {withDangerousMod} = require('expo/config-plugins');

const DRAWABLE_PATH = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

/** @param icon The path of a white-on-transparent PNG of 96×96 pixels, which is 24 dp at xxxhdpi. */
module.exports = function withNotificationIcon(config, {icon}) {
  return withDangerousMod(config, [
    'android',
    async mod => {
      const {projectRoot, platformProjectRoot} = mod.modRequest;
      await cp(
        path.join(projectRoot, icon),
        path.join(platformProjectRoot, DRAWABLE_PATH),
      );
      return mod;
    },
  ]);
};
