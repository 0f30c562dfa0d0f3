/** The DOM's declaration hides React Native's, whose `append` also takes a `{uri}` part. */
interface FormData {
  append(
    name: string,
    value: import('../../src/services/DeviceServices').UploadPart,
  ): void;
}
