import { createProfile, createRuntime, createSpotting } from 'dev/testing';

it('uploads a stored file through the API client, with progress events', async () => {
  const owner = createProfile();
  const spotting = createSpotting({ ownerId: owner.id, state: 'uploading' });
  const { apiClient, services } = await createRuntime({ signedInAs: owner });
  const { fileStorage } = services;
  const bytes = Uint8Array.of(0xff, 0xd8, 0xff, 1, 2, 3);
  await fileStorage.saveFile(fileStorage.writeCacheFile({ bytes }), 'photo.jpg');
  const form = new FormData();
  await fileStorage.appendToForm(form, 'image', 'photo.jpg');
  await fileStorage.appendToForm(form, 'thumb', 'photo.jpg');
  const onUploadProgress = jest.fn();

  const { data } = await apiClient.post(`/spottings/${spotting.id}/media`, form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress,
  });

  const storedImage = await (await fetch(data.imageUrl)).arrayBuffer();
  expect([...new Uint8Array(storedImage)]).toEqual([...bytes]);
  expect(onUploadProgress).toHaveBeenCalled();
});
