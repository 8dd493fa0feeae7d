export const TEST_BUCKET_KEYS = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };

/** With all of these given, the SDK has nothing to look for in a developer's files or at a metadata address. */
export function bucketEnvironment(endpoint: string, bucket: string): Record<string, string> {
  return {
    PHOTO_BUCKET: bucket,
    AWS_ENDPOINT_URL_S3: endpoint,
    AWS_REGION: 'us-east-1',
    AWS_ACCESS_KEY_ID: TEST_BUCKET_KEYS.accessKeyId,
    AWS_SECRET_ACCESS_KEY: TEST_BUCKET_KEYS.secretAccessKey,
    AWS_EC2_METADATA_DISABLED: 'true',
    AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: 'true',
  };
}
