import type { CustomLayerInterface } from 'maplibre-gl';

import { memoiseRecent } from '@/prediction/memoise';

import type { View } from '../geometry/mercator';
import { COLOR_TABLE_SIZE, type ColorField } from './colorField';
import { FRAGMENT_SHADER, HATCH_PERIOD_PX, VERTEX_SHADER } from './colorFieldShaders';
import type { Rgb } from './colorRamp';
import { createGridCoordinates } from './gridCoordinates';

export interface ColorFieldFrame {
  view: View;
  /** Drawn in order. */
  fields: ColorField[];
  unknownColor: Rgb;
}

/** The index of each sampler is its texture unit. */
const SAMPLER_NAMES = ['gridCoordinates', 'texels', 'colorTable'];

/** Creates a MapLibre layer that draws the fields of `getFrame` in the map's own frame. */
export function createColorFieldLayer(getFrame: () => ColorFieldFrame): CustomLayerInterface {
  let drawFrame: ((frame: ColorFieldFrame) => void) | undefined;
  return {
    id: 'colorFields',
    type: 'custom',
    render(gl) {
      const frame = getFrame();
      if (frame.fields.length === 0) return;
      // `createBaseMap` requests a WebGL 2 context.
      drawFrame ??= createRenderer(gl as WebGL2RenderingContext);
      drawFrame(frame);
    },
  };
}

function createRenderer(gl: WebGL2RenderingContext): (frame: ColorFieldFrame) => void {
  const program = createProgram(gl);
  const getUniform = memoiseRecent(8, (name: string) => gl.getUniformLocation(program, name));
  const textures = SAMPLER_NAMES.map((name) =>
    // 32-bit float textures cannot be filtered without an extension.
    createTexture(gl, name === 'gridCoordinates' ? gl.NEAREST : gl.LINEAR),
  );

  function uploadTexture(unit: number, width: number, data: Uint8Array | Float32Array): void {
    const [internalFormat, format, type, channelCount] =
      data instanceof Float32Array
        ? [gl.R32F, gl.RED, gl.FLOAT, 1]
        : [gl.RGBA8, gl.RGBA, gl.UNSIGNED_BYTE, 4];
    const height = data.length / channelCount / width;
    gl.activeTexture(gl.TEXTURE0 + unit);
    gl.bindTexture(gl.TEXTURE_2D, textures[unit]);
    gl.texImage2D(gl.TEXTURE_2D, 0, internalFormat, width, height, 0, format, type, data);
    gl.uniform1i(getUniform(SAMPLER_NAMES[unit]), unit);
  }

  return ({ view, fields, unknownColor }) => {
    const { drawingBufferWidth: width, drawingBufferHeight: height } = gl;
    gl.useProgram(program);
    gl.uniform1f(getUniform('pixelRatio'), width / view.width);
    gl.uniform3fv(
      getUniform('unknownColor'),
      unknownColor.map((channel) => channel / 255),
    );
    gl.uniform2f(
      getUniform('hatchOffset'),
      (view.left * view.scale) % HATCH_PERIOD_PX,
      -(view.top * view.scale) % HATCH_PERIOD_PX,
    );
    for (const { axes, texels, colorTable, isHatched } of fields) {
      const coordinates = createGridCoordinates(axes, view, width, height);
      uploadTexture(0, coordinates.length / 2, coordinates);
      uploadTexture(1, axes.lons.length, texels);
      uploadTexture(2, COLOR_TABLE_SIZE, colorTable);
      gl.uniform1i(getUniform('isHatched'), Number(isHatched));
      gl.drawArrays(gl.TRIANGLES, 0, 3);
    }
  };
}

function createProgram(gl: WebGL2RenderingContext): WebGLProgram {
  const program = gl.createProgram();
  for (const [type, source] of [
    [gl.VERTEX_SHADER, VERTEX_SHADER],
    [gl.FRAGMENT_SHADER, FRAGMENT_SHADER],
  ] as const) {
    const shader = gl.createShader(type)!;
    gl.shaderSource(shader, source);
    gl.compileShader(shader);
    gl.attachShader(program, shader);
  }
  gl.linkProgram(program);
  if (!gl.getProgramParameter(program, gl.LINK_STATUS) && !gl.isContextLost()) {
    throw new Error(`The colour field program failed to link: ${gl.getProgramInfoLog(program)}`);
  }
  return program;
}

function createTexture(gl: WebGL2RenderingContext, filter: number): WebGLTexture {
  const texture = gl.createTexture();
  gl.bindTexture(gl.TEXTURE_2D, texture);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, filter);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MAG_FILTER, filter);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, gl.CLAMP_TO_EDGE);
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE);
  return texture;
}
