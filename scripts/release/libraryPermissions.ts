/** The Android permissions that Gradle merges into the app's manifest from its libraries. */
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './runNodeModule';

/** By Maven artifact. Only Gradle downloads these manifests, so they cannot be read here. */
const MAVEN_PERMISSIONS: Record<string, string[]> = {
  'androidx.work:work-runtime': [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.WAKE_LOCK',
  ],
  'com.android.installreferrer:installreferrer': [
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
  'com.google.firebase:firebase-messaging': [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  'me.leolin:ShortcutBadger': [
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'com.vivo.notification.permission.BADGE_ICON',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
  ],
};

const PERMISSION_PATTERN = /<uses-permission[^>]*?android:name="([^"]+)"/g;

/** Concatenates the files at `relativePaths` in every installed package that has them. */
function readPackageFiles(relativePaths: string[]): string {
  const lockfile = JSON.parse(readFileSync(path.join(PROJECT_ROOT, 'package-lock.json'), 'utf8'));
  return Object.keys(lockfile.packages)
    .filter((packagePath) => packagePath.startsWith('node_modules/'))
    .flatMap((packagePath) =>
      relativePaths.map((name) => path.join(PROJECT_ROOT, packagePath, name)),
    )
    .filter(existsSync)
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
}

export function listLibraryPermissions(): string[] {
  const manifests = readPackageFiles([
    'android/src/main/AndroidManifest.xml',
    'android/src/main/AndroidManifestNew.xml',
  ]);
  const gradleFiles = readPackageFiles(['android/build.gradle', 'android/build.gradle.kts']);
  return [
    ...[...manifests.matchAll(PERMISSION_PATTERN)].map(([, name]) => name),
    ...Object.entries(MAVEN_PERMISSIONS).flatMap(([artifact, names]) =>
      gradleFiles.includes(artifact) ? names : [],
    ),
  ];
}
