/** `license` is an SPDX expression; `copyright` is the holder in the work's licence file. */
export type Credit = [name: string, license: string, copyright: string];

export const FONT_CREDITS: Credit[] = [
  ['Manrope', 'OFL-1.1', '2018 The Manrope Project Authors'],
  ['Pretendard', 'OFL-1.1', '2021, Kil Hyung-jin'],
  ['JetBrains Mono', 'OFL-1.1', '2020 The JetBrains Mono Project Authors'],
];

/** The dependencies in package.json. A test compares this list with the installed packages. */
export const LIBRARY_CREDITS: Credit[] = [
  ['@bam.tech/react-native-image-resizer', 'MIT', '2022 Clément Taboulot'],
  [
    '@d11/react-native-fast-image',
    '(MIT AND Apache-2.0)',
    '2017 Dream Sports Labs',
  ],
  ['@likashefqet/react-native-image-zoom', 'MIT', '2021 Shefqet Lika'],
  [
    '@react-native-async-storage/async-storage',
    'MIT',
    '2015-present, Facebook, Inc.',
  ],
  ['@react-native-community/netinfo', 'MIT', '2015-present, Facebook, Inc.'],
  ['@react-native-picker/picker', 'MIT', '2015-present, Facebook, Inc.'],
  ['@react-native-voice/voice', 'MIT', '2018 Sam Wenke'],
  [
    '@react-navigation/bottom-tabs',
    'MIT',
    '2017 React Navigation Contributors',
  ],
  ['@react-navigation/native', 'MIT', '2017 React Navigation Contributors'],
  [
    '@react-navigation/native-stack',
    'MIT',
    '2017 React Navigation Contributors',
  ],
  ['@reduxjs/toolkit', 'MIT', '2018 Mark Erikson'],
  ['axios', 'MIT', '2014-present Matt Zabriskie & Collaborators'],
  ['dayjs', 'MIT', '2018-present, iamkun'],
  ['i18next', 'MIT', '2011-present i18next'],
  ['lucide-react-native', 'ISC', '2026 Lucide Icons and Contributors'],
  ['react', 'MIT', 'Meta Platforms, Inc. and affiliates.'],
  ['react-hook-form', 'MIT', '2019-present Beier(Bill) Luo'],
  ['react-i18next', 'MIT', '2015-present i18next'],
  ['react-native', 'MIT', 'Meta Platforms, Inc. and affiliates.'],
  ['react-native-file-access', 'MIT', '2020 alpha0010'],
  ['react-native-geolocation-service', 'MIT', '2018 Iftekhar Rifat'],
  [
    'react-native-gesture-handler',
    'MIT',
    '2016 Software Mansion <swmansion.com>',
  ],
  ['react-native-image-picker', 'MIT', '2015-present, Facebook, Inc.'],
  ['react-native-keychain', 'MIT', '2015 Joel Arvidsson'],
  ['react-native-maps', 'MIT', '2015 Airbnb'],
  ['react-native-permissions', 'MIT', '2019 Mathieu Acthernoene'],
  ['react-native-reanimated', 'MIT', '2016 Software Mansion <swmansion.com>'],
  ['react-native-safe-area-context', 'MIT', '2019 Th3rd Wave'],
  ['react-native-screens', 'MIT', '2018 Software Mansion <swmansion.com>'],
  ['react-native-select-contact', 'MIT', '2016 LynxIT Digital'],
  ['react-native-sound', 'MIT', '2015 Zhen Wang'],
  ['react-native-svg', 'MIT', '[2015-2016] [Horcrux]'],
  ['react-native-worklets', 'MIT', '2024 nobody'],
  ['react-redux', 'MIT', '2015-present Dan Abramov'],
  ['redux-persist', 'MIT', '2017 Zack Story'],
];

export const LICENSE_IDS = ['MIT', 'ISC', 'Apache-2.0', 'OFL-1.1', 'CC-BY-4.0'];

export function getLicenseUrl(licenseId: string): string {
  return `https://spdx.org/licenses/${licenseId}.html`;
}
