import { decode } from 'jpeg-js';
import { createContentMap, type ContentMap } from '@/domain/content/content-map';
import type { Piece } from '@/domain/content/grid';
import type { Band } from '@/domain/geometry';
import { yieldToScreen } from '@/domain/turns';
import type { Files } from '@/native/files';
import type { OpenImage } from '@/native/images';

/** Any lower, and JPEG's ripples drown the edge of a white card on a pale page. */
export const COPY_QUALITY = 0.95;

/** Finds gaps and blocks in an open image. Its answers cover the rows that have been read. */
export interface ContentReader extends Omit<ContentMap, 'piecesFor' | 'add'> {
  /**
   * Analyses what answers about these rows need, ahead of earlier requests. Never rejects: the band
   * works without a piece that failed, and a later read tries it again.
   */
  read(rows: Band): Promise<void>;
  /** Starts no more work. Reads settle once the piece under way is done. */
  stop(): void;
}

interface Request {
  /** Counts up with each read. */
  turn: number;
  pieces: Piece[];
  done(): void;
}

export function createContentReader(image: OpenImage, files: Files): ContentReader {
  const { piecesFor, add, ...answers } = createContentMap(image.size);
  const tried = new Map<Piece, { times: number; dueAgain: number }>();
  let turns = 0;
  let requests: Request[] = [];
  let working = false;
  let stopped = false;

  const missingPiece = ({ pieces, turn }: Request) =>
    stopped ? undefined : pieces.find(piece => (tried.get(piece)?.dueAgain ?? 0) <= turn);

  async function analyse(piece: Piece) {
    const copy = await image.render({ rows: piece.rows, size: piece.size, quality: COPY_QUALITY });
    try {
      if (!stopped) add(piece, yCbCrOf(await files.read(copy.uri)));
    } finally {
      await files.discard(copy.uri);
    }
  }

  /** A piece waits twice as many reads after each failure, so a lasting fault costs little. */
  async function attempt(piece: Piece) {
    const times = tried.get(piece)?.times ?? 0;
    const dueAgain = await analyse(piece).then(
      () => Infinity,
      () => turns + 2 ** times,
    );
    tried.set(piece, { times: times + 1, dueAgain });
  }

  /** Settles the requests that lack nothing, and gives the next piece of the latest that does. */
  function nextPiece(): Piece | undefined {
    requests.filter(request => !missingPiece(request)).forEach(request => request.done());
    requests = requests.filter(missingPiece);
    const latest = requests.at(-1);
    return latest && missingPiece(latest);
  }

  async function work() {
    working = true;
    for (let piece = nextPiece(); piece; piece = nextPiece()) {
      await attempt(piece);
      if (nextPiece()) await yieldToScreen();
    }
    working = false;
  }

  return {
    ...answers,
    read: rows =>
      new Promise(done => {
        const request = { turn: ++turns, pieces: piecesFor(rows), done };
        if (!missingPiece(request)) return done();
        requests.push(request);
        if (!working) void work();
      }),
    stop() {
      stopped = true;
    },
  };
}

/** The analysis wants brightness and colour apart, which also spares the conversion to RGB. */
function yCbCrOf(jpeg: Uint8Array): Uint8Array {
  return decode(jpeg, { useTArray: true, colorTransform: false, formatAsRGBA: false }).data;
}
