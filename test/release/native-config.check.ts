import { runExpo } from '../support/run-expo';

const OPENED_TYPES = [
  'application/x-hayashi-table',
  'application/x-hayashi-transfer',
  'application/octet-stream',
  'application/json',
];

/** The native files as a build would generate them. */
function generate(env = {}) {
  const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], env));
  return config._internal.modResults;
}

const valuesOf = (elements, attribute) =>
  elements.flatMap(({ $ }) => $[`android:${attribute}`] ?? []);

function permissions({ manifest }) {
  const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  return valuesOf(kept, 'name');
}

const { android, ios } = generate();

describe('Android', () => {
  const [application] = android.manifest.manifest.application;

  function typesAcceptedFor(action) {
    return application.activity[0]['intent-filter']
      .filter((filter) =>
        valuesOf(filter.action, 'name').includes(`android.intent.action.${action}`),
      )
      .flatMap((filter) => valuesOf(filter.data, 'mimeType'));
  }

  test('a release asks for no permission', () => {
    expect(permissions(android.manifest)).toEqual([]);
  });

  test('a development build asks only for the network', () => {
    const { manifest } = generate({ APP_VARIANT: 'development' }).android;
    expect(permissions(manifest)).toEqual(['android.permission.INTERNET']);
  });

  test('the data is left out of backups and phone-to-phone copies', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('a tapped file opens the app', () => {
    expect(typesAcceptedFor('VIEW')).toEqual(OPENED_TYPES);
  });

  test('a file can be shared to the app', () => {
    expect(typesAcceptedFor('SEND')).toEqual(OPENED_TYPES);
  });

  test('storage has room for the largest data twice', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });
});

describe('iOS', () => {
  const { infoPlist, entitlements } = ios;

  test('the app has a scene, without which iOS 27 would not start it', () => {
    expect(infoPlist.UIApplicationSceneManifest).toHaveProperty('UISceneConfigurations');
  });

  test('the app asks for no permission', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
    expect(entitlements).toEqual({});
  });

  test('the data is left out of backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test.each([
    ['hayashi', 'app.hayashirota.table'],
    ['hayashidata', 'app.hayashirota.transfer'],
  ])('the app owns .%s files', (extension, uti) => {
    expect(infoPlist.UTExportedTypeDeclarations).toContainEqual(
      expect.objectContaining({
        UTTypeIdentifier: uti,
        UTTypeConformsTo: ['public.data'],
        UTTypeTagSpecification: expect.objectContaining({
          'public.filename-extension': [extension],
        }),
      }),
    );
    expect(infoPlist.CFBundleDocumentTypes).toContainEqual(
      expect.objectContaining({ LSItemContentTypes: [uti], LSHandlerRank: 'Owner' }),
    );
  });

  test('a tapped file arrives as a copy, which the app may remove', () => {
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  test("the app follows the phone's light or dark setting", () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});
