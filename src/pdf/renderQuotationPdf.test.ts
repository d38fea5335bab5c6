import {TestServer} from '../../test/server/TestServer';
import {buildDraft} from '../../test/support/drafts';
import {buildCompany, buildQuoteLine} from '../../test/support/factories';
import {createSyncedDevice, type TestDevice} from '../../test/support/TestDevice';
import {renderQuotationPdf} from './renderQuotationPdf';

let server: TestServer;
let device: TestDevice;

beforeEach(async () => {
  server = new TestServer();
  device = await createSyncedDevice(server);
});

/** Returns the printed HTML of a draft whose only image is the photo of its line. */
async function printDraft() {
  const {db, services} = device;
  const draft = buildDraft({lines: [buildQuoteLine({imageUrl: server.seed.mug.imageUrls[0]})]});
  await renderQuotationPdf({db, services, company: buildCompany()}, draft, 'draft.pdf');
  return services.pdfRenderer.renderedDocuments[0].html;
}

test('embeds the cached photo of a line', async () => {
  expect(await printDraft()).toContain('data:image/jpeg;base64,');
});

test('omits a photo whose file cannot be read', async () => {
  jest.spyOn(device.services.files, 'readBase64').mockRejectedValue(new Error('ENOENT'));

  expect(await printDraft()).not.toContain('data:image');
});

test('omits a photo that cannot be decoded', async () => {
  jest.spyOn(device.services.files, 'readBase64').mockResolvedValue('AAAA');

  expect(await printDraft()).not.toContain('data:image');
});

test('prints again without photos after the renderer times out', async () => {
  jest.spyOn(device.services.pdfRenderer, 'renderPdf').mockRejectedValueOnce(new Error('Timeout'));

  expect(await printDraft()).not.toContain('data:image');
});
