import { readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { prepareZXingModule, writeBarcode, type WriteResult } from 'zxing-wasm/writer';

export type Symbology = 'QRCode' | 'Code128' | 'EAN13';

type Rectangle = { x: number; y: number; width: number; height: number };

const FRAME_WIDTH = 480;
const FRAME_HEIGHT = 960;
const Y4M_HEADER = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
const NEUTRAL_CHROMA = Buffer.alloc((FRAME_WIDTH * FRAME_HEIGHT) / 2, 128);
const LUMA = { black: 16, background: 88, white: 235 };

const VIEWFINDER_CENTER_Y = FRAME_HEIGHT * 0.435;
const QUIET_ZONE_PIXELS = 28;
const MODULE_PIXELS: Record<Symbology, number> = { QRCode: 7, Code128: 2, EAN13: 3 };

// By default the writer downloads its WebAssembly binary from a CDN.
const wasmBinary = readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmBinary).buffer } });

/** Chromium's fake capture device, which reads a one-frame video file in a loop. */
export class FakeCamera {
  private constructor(readonly filePath: string) {}

  static async create(filePath: string): Promise<FakeCamera> {
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, encodeVideo(createBlankFrame()));
    return new FakeCamera(filePath);
  }

  async showCode(code: string, symbology: Symbology = 'QRCode'): Promise<void> {
    const { symbol, error } = await writeBarcode(code, { format: symbology });
    if (error) {
      throw new Error(`Cannot encode ${code} as ${symbology}: ${error}`);
    }
    await this.writeFrame(drawSymbol(symbol, symbology));
  }

  async hideCode(): Promise<void> {
    await this.writeFrame(createBlankFrame());
  }

  private async writeFrame(frame: Buffer): Promise<void> {
    // Chromium keeps the file open, so it is overwritten in place and never truncated.
    await writeFile(this.filePath, encodeVideo(frame), { flag: 'r+' });
  }
}

function encodeVideo(frame: Buffer): Buffer {
  return Buffer.concat([Buffer.from(Y4M_HEADER), frame, NEUTRAL_CHROMA]);
}

function createBlankFrame(): Buffer {
  return Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT, LUMA.background);
}

function drawSymbol(symbol: WriteResult['symbol'], symbology: Symbology): Buffer {
  const moduleSize = MODULE_PIXELS[symbology];
  const width = symbol.width * moduleSize;
  const height = symbol.height * moduleSize;
  const left = Math.floor((FRAME_WIDTH - width) / 2);
  const top = Math.floor(VIEWFINDER_CENTER_Y - height / 2);

  const frame = createBlankFrame();
  fillRectangle(frame, LUMA.white, {
    x: left - QUIET_ZONE_PIXELS,
    y: top - QUIET_ZONE_PIXELS,
    width: width + 2 * QUIET_ZONE_PIXELS,
    height: height + 2 * QUIET_ZONE_PIXELS,
  });
  symbol.data.forEach((value, index) => {
    fillRectangle(frame, value === 0 ? LUMA.black : LUMA.white, {
      x: left + (index % symbol.width) * moduleSize,
      y: top + Math.floor(index / symbol.width) * moduleSize,
      width: moduleSize,
      height: moduleSize,
    });
  });
  return frame;
}

function fillRectangle(frame: Buffer, luma: number, { x, y, width, height }: Rectangle): void {
  for (let row = y; row < y + height; row += 1) {
    const offset = row * FRAME_WIDTH + x;
    frame.fill(luma, offset, offset + width);
  }
}
