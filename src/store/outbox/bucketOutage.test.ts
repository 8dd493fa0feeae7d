import { expect, test } from 'vitest';
import { useBucketStandIn } from '../../../server/testing/standIns/bucketStandIn';
import { device, eventually, submissionsOf, useApp } from '../testing/testApp';

test("a claim waits out the bucket's outage on the device, and is then sent with no tap", async () => {
  const bucket = await useBucketStandIn();
  const { app, server, shopper } = await useApp({ environment: bucket.environment });
  device.setOnline(false);
  const id = app.submit(await app.fillDraft());
  bucket.faultFor = () => 'AccessDenied';
  device.setOnline(true);
  await eventually(() => expect(server.logLines.join()).toContain('"statusCode":503'));
  expect([device.photos.size, await submissionsOf(shopper)]).toEqual([3, []]);

  bucket.faultFor = undefined;
  await eventually(() => expect(device.photos.size).toBe(0));
  expect([await submissionsOf(shopper), bucket.objects.size]).toMatchObject([[{ id, status: 'pending' }], 3]);
});
