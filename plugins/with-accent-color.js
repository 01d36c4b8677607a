const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const defineAccent = (value) => (mod) => {
  mod.modResults = Colors.assignColorValue(mod.modResults, { name: 'accent', value });
  return mod;
};

function applyAccent(mod) {
  mod.modResults = Styles.assignStylesValue(mod.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/accent',
  });
  return mod;
}

/** Colours Android's own alerts, date picker and text handles, which are teal by default. */
module.exports = (config, { light, dark }) => {
  const byDay = withAndroidColors(config, defineAccent(light));
  const byNight = withAndroidColorsNight(byDay, defineAccent(dark));
  return withAndroidStyles(byNight, applyAccent);
};
