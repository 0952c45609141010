import type {Library} from './Library';

type NativeLibrary = Library & {
  /** The Maven group prefix or pod name by which an npm package depends on it. */
  dependencyPrefix?: string;
};

const META_COPYRIGHT = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

// The Apache License requires the attributions of a library's NOTICE file.
const PDFBOX_NOTICE = [
  'Apache PDFBox: Copyright 2014 The Apache Software Foundation',
  'This product includes software developed at The Apache Software Foundation (http://www.apache.org/).',
  'PDFBox and FontBox: Copyright (c) 2002-2007, www.pdfbox.org',
  'PaDaF: Copyright (c) 2010 Atos Worldline SAS',
  'Adobe Glyph List and Zapf Dingbats Glyph List: Copyright 1997-2010 Adobe Systems Incorporated',
  'Script Property: Copyright 2017 Unicode, Inc.',
].join('\n');

/** The native code and fonts that ship without an npm package of their own. */
export const NATIVE_LIBRARIES: readonly NativeLibrary[] = [
  // Part of React Native.
  {name: 'Hermes', licenseId: 'MIT', attribution: META_COPYRIGHT},
  {name: 'Yoga', licenseId: 'MIT', attribution: META_COPYRIGHT},
  {
    name: 'Fresco',
    licenseId: 'MIT',
    attribution: META_COPYRIGHT,
    dependencyPrefix: 'com.facebook.fresco',
  },
  {name: 'Folly', licenseId: 'Apache-2.0', attribution: META_COPYRIGHT},
  {name: 'fbjni', licenseId: 'Apache-2.0', attribution: META_COPYRIGHT},
  {name: 'SoLoader', licenseId: 'Apache-2.0', attribution: META_COPYRIGHT},
  {name: 'OkHttp, Okio', licenseId: 'Apache-2.0', attribution: 'Square, Inc.'},
  {name: 'Boost', licenseId: 'BSL-1.0', attribution: 'The Boost authors'},
  {
    name: 'double-conversion',
    licenseId: 'BSD-3-Clause',
    attribution: 'Copyright 2006-2011, the V8 project authors',
  },
  {
    name: 'glog',
    licenseId: 'BSD-3-Clause',
    attribution: 'Copyright (c) Google Inc.',
  },
  {
    name: 'fast_float',
    licenseId: 'MIT',
    attribution: 'Copyright (c) 2021 The fast_float authors',
  },
  {
    name: 'fmt',
    licenseId: 'MIT',
    attribution:
      'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors',
  },

  // Part of Hermes.
  {
    name: 'LLVM',
    licenseId: 'Apache-2.0',
    attribution: 'The LLVM Project (with LLVM Exceptions)',
  },
  {
    name: 'dtoa',
    licenseId: 'dtoa',
    attribution: 'Copyright (c) 1991, 2000, 2001 by Lucent Technologies.',
  },

  // Used by many Android libraries.
  {
    name: 'AndroidX',
    licenseId: 'Apache-2.0',
    attribution: 'The Android Open Source Project',
    dependencyPrefix: 'androidx',
  },
  {
    name: 'Material Components for Android',
    licenseId: 'Apache-2.0',
    attribution: 'The Android Open Source Project',
    dependencyPrefix: 'com.google.android.material',
  },
  {
    name: 'Kotlin',
    licenseId: 'Apache-2.0',
    attribution: 'JetBrains s.r.o.',
    dependencyPrefix: 'org.jetbrains',
  },

  // Used by react-native-ble-plx.
  {
    name: 'RxAndroidBle',
    licenseId: 'Apache-2.0',
    attribution: 'Polidea',
    dependencyPrefix: 'com.polidea.rxandroidble2',
  },
  {
    name: 'RxJava',
    licenseId: 'Apache-2.0',
    attribution: 'RxJava Contributors',
    dependencyPrefix: 'io.reactivex',
  },
  {
    name: 'RxRelay',
    licenseId: 'Apache-2.0',
    attribution: 'Netflix, Inc. and Jake Wharton',
  },
  {name: 'Dagger', licenseId: 'Apache-2.0', attribution: 'The Dagger Authors'},
  {
    name: 'MultiplatformBleAdapter, RxBluetoothKit',
    licenseId: 'Apache-2.0',
    attribution: 'Polidea',
    dependencyPrefix: 'MultiplatformBleAdapter',
  },
  {
    name: 'RxSwift',
    licenseId: 'MIT',
    attribution: 'Copyright (c) Krunoslav Zaher, Shai Mishali',
  },

  // Used by react-native-html-to-pdf.
  {
    name: 'PdfBox-Android',
    licenseId: 'Apache-2.0',
    attribution: PDFBOX_NOTICE,
    dependencyPrefix: 'com.tom-roush',
  },
  {
    name: 'Bouncy Castle',
    licenseId: 'MIT',
    attribution: 'Copyright (c) The Legion of the Bouncy Castle Inc.',
  },

  // Used by notifee.
  {
    name: 'Guava',
    licenseId: 'Apache-2.0',
    attribution: 'The Guava Authors',
    dependencyPrefix: 'com.google.guava',
  },
  {
    name: 'EventBus',
    licenseId: 'Apache-2.0',
    attribution: 'Markus Junginger, greenrobot',
    dependencyPrefix: 'org.greenrobot',
  },

  // Included in op-sqlite and react-native-vector-icons.
  {name: 'SQLite', licenseId: 'blessing', attribution: 'Public domain'},
  {
    name: 'Material Design Icons font',
    licenseId: 'Apache-2.0',
    attribution: 'Pictogrammers',
  },
];
