import { createTestServices } from '../support/createTestServices';

function createForm(text: string) {
  const target = { screen: 'PasteLink', plotId: null, visitId: null } as const;
  return { id: 'form', target, values: { text }, images: [], removedImageIds: [] };
}

it('stores the newest text in the first of several queued writes', async () => {
  const { formService } = await createTestServices();

  const [, formsAfterFirstWrite] = await Promise.all([
    formService.storeForm(createForm('M')),
    formService.listUnfinishedForms(),
    formService.storeForm(createForm('Mae Rim')),
  ]);

  expect(formsAfterFirstWrite).toMatchObject([{ values: { text: 'Mae Rim' } }]);
});
