import { act, screen } from '@testing-library/react-native';

import { flushPendingWork, pressControl } from '../../../../test/renderApp';
import { openBadgeEditor, saveBadge } from './openBadgeEditor';

const PICKED_URI = 'file:///tmp/picked.jpg';

function getShownPhotoUri() {
  return screen.getAllByTestId('badge-photo', { includeHiddenElements: true })[0].props.source.uri;
}

async function pickPhoto() {
  await pressControl(/^Photo,/);
  await flushPendingWork();
}

/** Resolves with the squad editor as the focused screen. */
async function launchWithSavedPhoto() {
  const app = await openBadgeEditor();
  await pickPhoto();
  await saveBadge();
  return { ...app, listStoredPhotos: () => [...app.fakes.photoUrisByFileName.values()] };
}

async function removeSavedPhoto() {
  await pressControl('Badge');
  await pressControl('Remove photo');
  await saveBadge();
}

it('previews a picked photo without copying it', async () => {
  const app = await openBadgeEditor();

  await pickPhoto();

  expect(getShownPhotoUri()).toBe(PICKED_URI);
  expect(app.fakes.photoUrisByFileName.size).toBe(0);
});

it('copies the photo into app storage on save', async () => {
  const app = await launchWithSavedPhoto();

  const { photoFileName } = await app.loadStoredBadge();

  expect([...app.fakes.photoUrisByFileName]).toEqual([[photoFileName, PICKED_URI]]);
});

it('keeps the photo when the picker is cancelled', async () => {
  const app = await openBadgeEditor();
  await pickPhoto();
  app.fakes.pickPhoto.mockResolvedValue(null);

  await pickPhoto();

  expect(getShownPhotoUri()).toBe(PICKED_URI);
});

it('shows an error when the picker fails', async () => {
  const app = await openBadgeEditor();
  app.fakes.pickPhoto.mockRejectedValue(new Error('launchImageLibrary returned no photo'));

  await pickPhoto();

  expect(await screen.findByRole('alert')).toHaveTextContent(/That photo couldn't be opened/);
});

it('shows an error and keeps the draft when the disk is full', async () => {
  const app = await openBadgeEditor();
  await pickPhoto();
  act(() => app.fakes.device.setState({ isStorageFull: true }));

  await pressControl('Save badge');

  expect(await screen.findByText(/Your phone is out of space/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Photo, Change photo' })).toBeVisible();
});

it('removes the error once a retry has saved the photo', async () => {
  const app = await openBadgeEditor();
  await pickPhoto();
  act(() => app.fakes.device.setState({ isStorageFull: true }));
  await pressControl('Save badge');
  await screen.findByText(/Your phone is out of space/);
  act(() => app.fakes.device.setState({ isStorageFull: false }));

  await saveBadge();

  expect(screen.queryByText(/out of space/, { includeHiddenElements: true })).toBeNull();
});

it('shows the photo after an update has moved the container directory', async () => {
  const app = await launchWithSavedPhoto();
  const [fileName] = app.fakes.photoUrisByFileName.keys();
  app.services.fileStorage.getPhotoUri = (name) => `file:///moved/photos/${name}`;

  await app.relaunch();

  expect(getShownPhotoUri()).toBe(`file:///moved/photos/${fileName}`);
  expect(app.listStoredPhotos()).toEqual([PICKED_URI]);
});

it('deletes the photo once it is removed from its only badge', async () => {
  const app = await launchWithSavedPhoto();

  await removeSavedPhoto();

  expect(app.listStoredPhotos()).toEqual([]);
});

it('deletes the previous photo once it is replaced', async () => {
  const app = await launchWithSavedPhoto();
  app.fakes.pickPhoto.mockResolvedValue('file:///tmp/second.jpg');

  await pressControl('Badge');
  await pickPhoto();
  await saveBadge();

  expect(app.listStoredPhotos()).toEqual(['file:///tmp/second.jpg']);
});

it('deletes the photo with its only squad', async () => {
  const app = await launchWithSavedPhoto();
  await pressControl('Back');

  await pressControl('Options for Current team');
  await pressControl('Delete');
  await screen.findByRole('button', { name: 'Cancel' });
  await pressControl('Delete');
  await flushPendingWork();

  expect(app.listStoredPhotos()).toEqual([]);
});

it('keeps the photo while a duplicate uses it', async () => {
  const app = await launchWithSavedPhoto();
  await pressControl('Back');
  await pressControl('Options for Current team');
  await pressControl('Duplicate');

  await pressControl('Current team');
  await removeSavedPhoto();

  const [, duplicate] = await app.loadStoredSquads();
  expect([...app.fakes.photoUrisByFileName.keys()]).toEqual([duplicate.badge.photoFileName]);
});

describe("the picker's temporary file", () => {
  it('is kept while the draft shows it', async () => {
    const { fakes } = await openBadgeEditor();

    await pickPhoto();

    expect(fakes.deletePickedPhoto).not.toHaveBeenCalled();
  });

  it('is deleted after a save', async () => {
    const { fakes } = await launchWithSavedPhoto();

    await flushPendingWork();

    expect(fakes.deletePickedPhoto.mock.calls).toEqual([[PICKED_URI]]);
  });

  it('is deleted when the photo is removed from the draft', async () => {
    const { fakes } = await openBadgeEditor();
    await pickPhoto();

    await pressControl('Remove photo');

    expect(fakes.deletePickedPhoto.mock.calls).toEqual([[PICKED_URI]]);
  });
});
