import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import { fileStorage } from '../fileStorage';
import { share } from '../share';

const mockPaths = new Set<string>();

// Each operation has the stricter of its iOS and Android behaviours.
jest.mock('react-native-file-access', () => {
  const addPath = async (path: string) => {
    if (mockPaths.has(path)) {
      throw new Error(`${path} already exists`);
    }
    mockPaths.add(path);
  };
  const removePath = async (path: string) => {
    if (!mockPaths.delete(path)) {
      throw new Error(`${path} does not exist`);
    }
  };
  return {
    Dirs: { CacheDir: '/cache', DocumentDir: '/documents' },
    FileSystem: {
      cp: jest.fn((_source, target) => addPath(target)),
      exists: async (path: string) => mockPaths.has(path),
      ls: async (directory: string) =>
        [...mockPaths].flatMap(path => path.split(`${directory}/`)[1] ?? []),
      mkdir: addPath,
      mv: (source: string, target: string) => removePath(source).then(() => mockPaths.add(target)),
      unlink: removePath,
    },
  };
});
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const SOURCE_URI = 'file:///cache/source.jpg';

beforeEach(() => mockPaths.clear());

describe('fileStorage', () => {
  it('lists no files before the first save', async () => {
    expect(await fileStorage.listFileNames()).toEqual([]);
  });

  it('saves two files concurrently into a new directory', async () => {
    await Promise.all(['a.jpg', 'b.jpg'].map(name => fileStorage.saveFile(SOURCE_URI, name)));
    expect((await fileStorage.listFileNames()).sort()).toEqual(['a.jpg', 'b.jpg']);
  });

  it('saves over the partial file of an interrupted save', async () => {
    mockPaths.add('/cache/a.jpg.partial');
    await fileStorage.saveFile(SOURCE_URI, 'a.jpg');
    expect(await fileStorage.listFileNames()).toEqual(['a.jpg']);
  });

  it('leaves no file when the disk fills during the copy', async () => {
    jest.mocked(FileSystem.cp).mockImplementationOnce(async (_source, target) => {
      mockPaths.add(target);
      throw new Error('ENOSPC');
    });
    await expect(fileStorage.saveFile(SOURCE_URI, 'a.jpg')).rejects.toThrow('ENOSPC');
    expect([...mockPaths]).toEqual(['/documents/spottings']);
  });

  it('resolves when deleting a missing file', async () => {
    await expect(fileStorage.deleteFile('a.jpg')).resolves.toBeUndefined();
  });

  it('appends a stored file to a form by URI', async () => {
    const append = jest.fn();
    await fileStorage.saveFile(SOURCE_URI, 'a.jpg');
    await fileStorage.appendToForm({ append } as never, 'image', 'a.jpg');
    expect(append).toHaveBeenCalledWith('image', {
      uri: 'file:///documents/spottings/a.jpg',
      name: 'a.jpg',
      type: 'image/jpeg',
    });
  });

  it('rejects appending a missing file', async () => {
    await expect(fileStorage.appendToForm(new FormData(), 'image', 'a.jpg')).rejects.toThrow(
      '"a.jpg" does not exist'
    );
  });
});

describe('share', () => {
  it('shares a copy in the cache directory, replacing the previous copy', async () => {
    mockPaths.add('/cache/skyfolio-spotting.jpg');
    await share.sharePhoto('file:///documents/spottings/a.jpg');
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/skyfolio-spotting.jpg',
      type: 'image/jpeg',
      failOnCancel: false,
    });
  });
});
