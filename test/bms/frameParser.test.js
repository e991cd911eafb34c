import crc16modbus from 'crc/calculators/crc16modbus';
import fc from 'fast-check';
import { encodeReply } from '../../dev/simulator/jbd/jbdFrames';
import { appendByteSum } from '../../src/bms/bytes';
import * as daly from '../../src/bms/daly/frameCodec';
import * as jbd from '../../src/bms/jbd/frameCodec';
import * as jk from '../../src/bms/jk/frameCodec';
import { assertProperty } from '../support/arbitraries';
import { parseChunks } from '../support/frames';

const JK_HEADER = [0x55, 0xaa, 0xeb, 0x90];

function generateBytes(minLength, maxLength) {
  return fc.array(fc.nat(255), { minLength, maxLength, size: 'max' });
}

function encodeDalyReply(data) {
  const body = [0xd2, 0x03, data.length, ...data];
  const crc = crc16modbus(body);
  return [...body, crc % 256, Math.floor(crc / 256)];
}

function encodeJkStatus(data) {
  return [...appendByteSum([...JK_HEADER, 0x02, ...data])];
}

function splitBytes(bytes, chunkLengths) {
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += chunks.at(-1).length) {
    const length = chunkLengths[chunks.length % chunkLengths.length];
    chunks.push(bytes.slice(offset, offset + length));
  }
  return chunks;
}

describe.each([
  {
    maker: 'JBD',
    formats: jbd.FRAME_FORMATS,
    frame: generateBytes(0, 80).map(data => encodeReply(3, { data })),
    falseHeader: [0xdd, 0x03, 0x00, 0xff],
    maxFrameLength: 262,
  },
  {
    maker: 'JK',
    formats: jk.FRAME_FORMATS,
    frame: generateBytes(294, 294).map(encodeJkStatus),
    falseHeader: JK_HEADER,
    maxFrameLength: 300,
  },
  {
    maker: 'Daly',
    formats: daly.FRAME_FORMATS,
    frame: generateBytes(2, 124).map(encodeDalyReply),
    falseHeader: [0xd2, 0x03, 0xff],
    maxFrameLength: 260,
  },
])('$maker parser', ({ formats, frame, falseHeader, maxFrameLength }) => {
  const junk = fc.oneof(
    generateBytes(1, 60),
    fc.constant(falseHeader),
    frame.map(bytes => bytes.slice(0, -3)),
  );
  const joinParts = part => fc.array(part).map(parts => parts.flat());
  const stream = joinParts(fc.oneof(frame, junk));
  const chunking = fc.array(fc.integer({ min: 1, max: 320 }), { minLength: 1 });
  const parseFrames = chunks => parseChunks(formats, chunks).frames;

  test('returns one frame for each valid frame', () => {
    assertProperty(
      fc.tuple(fc.array(frame), chunking),
      ([frames, chunkLengths]) => {
        const chunks = splitBytes(frames.flat(), chunkLengths);

        expect(parseFrames(chunks)).toHaveLength(frames.length);
      },
    );
  });

  test('returns the same frames under any chunking', () => {
    assertProperty(fc.tuple(stream, chunking), ([bytes, chunkLengths]) => {
      expect(parseFrames(splitBytes(bytes, chunkLengths))).toEqual(
        parseFrames([bytes]),
      );
    });
  });

  test('returns a frame that follows junk as soon as it is complete', () => {
    assertProperty(fc.tuple(joinParts(junk), frame), ([junkBytes, bytes]) => {
      expect(parseFrames([junkBytes, bytes]).slice(-1)).toEqual(
        parseFrames([bytes]),
      );
    });
  });

  test('does not wait for the long frame that a false header claims', () => {
    assertProperty(frame, bytes => {
      expect(parseFrames([falseHeader, bytes])).toHaveLength(1);
    });
  });

  test('drops a frame with a wrong checksum', () => {
    assertProperty(frame, bytes => {
      const corruptBytes = bytes.with(-2, (bytes.at(-2) + 1) % 256);

      expect(parseFrames([corruptBytes])).toEqual([]);
    });
  });

  test('buffers less than the longest frame', () => {
    assertProperty(fc.tuple(stream, chunking), ([bytes, chunkLengths]) => {
      const falseHeaders = Array(150).fill(falseHeader).flat();
      const chunks = splitBytes([...bytes, ...falseHeaders], chunkLengths);

      expect(parseChunks(formats, chunks).maxRemainderLength).toBeLessThan(
        maxFrameLength,
      );
    });
  });
});

test('keeps a JBD frame whose data contains a valid frame', () => {
  const data = encodeReply(0x00, {});

  const { frames } = parseChunks(
    jbd.FRAME_FORMATS,
    splitBytes(encodeReply(0xaa, { data }), [1]),
  );

  expect(frames.at(-1)).toMatchObject({ register: 0xaa });
});

test('drops a truncated JK frame whose checksum matches by chance', () => {
  const splicedData = [
    ...Array(200).fill(0),
    ...JK_HEADER,
    ...Array(90).fill(0),
  ];

  const { frames } = parseChunks(jk.FRAME_FORMATS, [
    encodeJkStatus(splicedData),
  ]);

  expect(frames).toEqual([]);
});
