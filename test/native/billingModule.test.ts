import { codegenConfig } from '../../package.json';
import { readText } from './projectFiles';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/com/sandhya/app';

const specSource = readText(
  `${codegenConfig.jsSrcsDir}/NativeSandhyaBilling.ts`,
);
const kotlinSource = readText(
  `${KOTLIN_DIRECTORY}/billing/SandhyaBillingModule.kt`,
);
const swiftSource = readText('ios/Sandhya/Billing/StoreKitBilling.swift');
const adapterSource = readText('ios/Sandhya/Billing/SandhyaBillingModule.mm');

const methodNames = [...specSource.matchAll(/(\w+)\([^)]*\): Promise</g)].map(
  match => match[1],
);

describe('billing TurboModule', () => {
  it.each(methodNames)('implements %s in Kotlin', methodName => {
    expect(kotlinSource).toContain(`override fun ${methodName}(`);
  });

  it.each(methodNames)(
    'forwards %s from Objective-C++ to Swift',
    methodName => {
      expect(adapterSource).toContain(`[_billing ${methodName}:`);
      expect(swiftSource).toContain(`@objc public func ${methodName}(`);
    },
  );

  it('shares its Kotlin package with the generated spec', () => {
    expect(kotlinSource).toContain(
      `package ${codegenConfig.android.javaPackageName}\n`,
    );
  });

  it('is registered in MainApplication', () => {
    expect(readText(`${KOTLIN_DIRECTORY}/MainApplication.kt`)).toContain(
      'add(SandhyaBillingPackage())',
    );
  });

  it('is registered as an iOS module provider', () => {
    expect(adapterSource).toContain(
      `@implementation ${codegenConfig.ios.modulesProvider.SandhyaBilling} `,
    );
  });
});
