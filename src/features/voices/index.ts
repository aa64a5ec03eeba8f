export { type NativeClip, nativeClipsOf } from './native-clips';
export { NativeSpeakerButton, NativeSpeakerIcon } from './native-speaker';
export { playNative } from './play-native';
export { PREPARED_VOICES } from './prepared-voices';
