import type { Size } from '@/domain/geometry';

export type Place = 'photos' | 'slices' | 'temporary';

/** A browser ignores the fragment, so it says which file is meant, also one that doesn't exist. */
export function toUri(place: Place, name: string, objectUrl = 'data:,'): string {
  return `${objectUrl}#${place}/${encodeURIComponent(name)}`;
}

export function parseUri(uri: string): { place: string; name: string } {
  const [, place = '', name = ''] = /#(\w+)\/([^/]*)$/.exec(uri) ?? [];
  return { place, name: decodeURIComponent(name) };
}

export async function fetchLocal(url: string): Promise<Blob> {
  const response = await fetch(url, { mode: 'same-origin' });
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  return response.blob();
}

export function toDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Thousands of files may share one URL. */
export function oncePerUrl<Result>(load: (url: string) => Promise<Result>) {
  const loads = new Map<string, Promise<Result>>();
  return (url: string) => {
    const loading = loads.get(url) ?? load(url);
    loads.set(url, loading);
    return loading;
  };
}

/** Reads the header alone. Like a phone's library, it gives 0×0 for a broken image. */
export function measure(blob: Blob): Promise<Size> {
  return new Promise(resolve => {
    const image = new Image();
    image.onload = image.onerror = () => {
      URL.revokeObjectURL(image.src);
      resolve({ width: image.naturalWidth, height: image.naturalHeight });
    };
    image.src = URL.createObjectURL(blob);
  });
}
