import path from 'node:path';

import {
  IOSConfig,
  withXcodeProject,
  type ConfigPlugin,
  type XcodeProject,
} from 'expo/config-plugins';

import { serializeDrawing } from '@/art/drawing/svgString';
import type { Language } from '@/domain/locale/locale';
import { WIDGET_NAMES } from '@/domain/widgets/widgetSnapshot';
import { listWidgetImages } from '@/widgets/ios/widgetImages';

import { renderPng } from '../scripts/lib/renderPng';
import { writeOutputFile } from '../scripts/lib/writeOutputFile';
import { LANGUAGES, PICKER_FIELDS, PICKER_TEXTS } from './pickerTexts';

/** The name that `expo-widgets` gives the extension's target, group and directory. */
export const WIDGET_TARGET_NAME = 'ExpoWidgetsTarget';
export const ASSET_CATALOG_NAME = 'WidgetArt.xcassets';

function writeContentsFile(directory: string, contents: object = {}): void {
  const info = { author: 'expo', version: 1 };
  writeOutputFile(path.join(directory, 'Contents.json'), JSON.stringify({ ...contents, info }));
}

function writeAssetCatalog(catalogDirectory: string): void {
  writeContentsFile(catalogDirectory);
  for (const { assetName, scale, draw } of listWidgetImages()) {
    const directory = path.join(catalogDirectory, `${assetName}.imageset`);
    const filename = 'image.png';
    writeOutputFile(path.join(directory, filename), renderPng(serializeDrawing(draw()), scale));
    writeContentsFile(directory, {
      images: [{ idiom: 'universal', filename }],
      properties: { 'compression-type': 'lossy' },
    });
  }
}

/** SwiftUI uses each English literal in the generated Swift files as a localization key. */
function formatStringsFile(language: Language): string {
  const entries = WIDGET_NAMES.flatMap((name) =>
    PICKER_FIELDS.map((field) => [
      PICKER_TEXTS.en[name][field],
      PICKER_TEXTS[language][name][field],
    ]),
  );
  return entries
    .map(([key, text]) => `${JSON.stringify(key)} = ${JSON.stringify(text)};\n`)
    .join('');
}

/** `filepath` is relative to the extension's directory. A group holds each file name once. */
function addResource(
  project: XcodeProject,
  filepath: string,
  groupName = WIDGET_TARGET_NAME,
): void {
  const targetUuid = project.findTargetKey(WIDGET_TARGET_NAME);
  if (!project.buildPhase('Resources', targetUuid)) {
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
  }
  IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
  IOSConfig.XcodeUtils.addResourceFileToGroup({
    project,
    targetUuid,
    groupName,
    filepath,
    isBuildFile: true,
  });
}

/** Adds the art, the picker texts and the app's privacy manifest to the widget extension. */
export const withIosWidgetResources: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const { platformProjectRoot, projectName } = mod.modRequest;
    const targetDirectory = path.join(platformProjectRoot, WIDGET_TARGET_NAME);

    writeAssetCatalog(path.join(targetDirectory, ASSET_CATALOG_NAME));
    addResource(mod.modResults, ASSET_CATALOG_NAME);
    addResource(mod.modResults, `../${projectName}/PrivacyInfo.xcprivacy`);
    for (const language of LANGUAGES) {
      const stringsPath = `${language}.lproj/Localizable.strings`;
      writeOutputFile(path.join(targetDirectory, stringsPath), formatStringsFile(language));
      addResource(mod.modResults, stringsPath, `${WIDGET_TARGET_NAME}/${language}`);
    }
    return mod;
  });
