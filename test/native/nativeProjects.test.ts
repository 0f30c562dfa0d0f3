import { readFileSync } from 'node:fs';

const androidManifest = readFileSync(
  'android/app/src/main/AndroidManifest.xml',
  'utf8',
);
const releasePlist = readFileSync('ios/Rowpress/Info.plist', 'utf8');
const debugPlist = readFileSync('ios/Rowpress/Debug/Info.plist', 'utf8');

describe('Android manifest', () => {
  it('requests only the network permissions', () => {
    const matches = androidManifest.matchAll(
      /android\.permission\.(\w+)" \/>/g,
    );

    expect([...matches].map(match => match[1])).toEqual([
      'INTERNET',
      'ACCESS_NETWORK_STATE',
    ]);
  });

  it('disables backups', () => {
    expect(androidManifest).toContain('android:allowBackup="false"');
  });
});

describe('iOS property lists', () => {
  it('has no cleartext exception in the release configuration', () => {
    expect(releasePlist).not.toContain('NSAppTransportSecurity');
  });

  it('differs between configurations only in the cleartext exception', () => {
    const cleartextException =
      /\t<key>NSAppTransportSecurity<\/key>.*?<\/dict>\n/s;

    expect(debugPlist.replace(cleartextException, '')).toBe(releasePlist);
  });
});
