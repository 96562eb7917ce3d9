import { type ConfigPlugin, withXcodeProject } from 'expo/config-plugins';

/** The method that this plugin calls on the `xcode` package's project, which has no typings. */
interface XcodeProject {
  addBuildProperty(name: string, value: string): void;
}

/** Defines the project-wide build setting `APP_GROUP`, which the widget reads from its Info.plist. */
const withAppGroupBuildSetting: ConfigPlugin<{ appGroup: string }> = (config, { appGroup }) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults as XcodeProject;
    project.addBuildProperty('APP_GROUP', `"${appGroup}"`);
    return modConfig;
  });

export default withAppGroupBuildSetting;
