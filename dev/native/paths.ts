// npm runs every script from the project's root.
export const ANDROID_MAIN = 'android/app/src/main';
export const ANDROID_RES = `${ANDROID_MAIN}/res`;
export const IOS_APP = 'ios/Trimmings';
export const IOS_ASSETS = `${IOS_APP}/Images.xcassets`;
export const OUTPUT = 'dist/native';
