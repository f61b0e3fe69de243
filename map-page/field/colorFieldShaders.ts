export const HATCH_PERIOD_PX = 10;

/** One triangle that covers the screen. */
export const VERTEX_SHADER = `#version 300 es
void main() {
  gl_Position = vec4(gl_VertexID == 1 ? 3.0 : -1.0, gl_VertexID == 2 ? 3.0 : -1.0, 0.0, 1.0);
}`;

/**
 * Every channel of a texel is zero where there is no water, so dividing by the filtered weight
 * averages water only and carries the colour up to the shoreline without darkening it.
 */
export const FRAGMENT_SHADER = `#version 300 es
precision highp float;
uniform highp sampler2D gridCoordinates;
uniform highp sampler2D texels;
uniform sampler2D colorTable;
uniform vec3 unknownColor;
uniform bool isHatched;
uniform float pixelRatio;
uniform vec2 hatchOffset;
out vec4 fragmentColor;
const float PERIOD = float(${HATCH_PERIOD_PX});

// Cubic B-spline interpolation from four bilinear samples.
vec4 sampleSpline(vec2 coordinate) {
  vec2 cell = floor(coordinate);
  vec2 t = coordinate - cell;
  vec2 s = 1.0 - t;
  vec2 w1 = (4.0 - 6.0 * t * t + 3.0 * t * t * t) / 6.0;
  vec2 w3 = t * t * t / 6.0;
  vec2 lowWeight = s * s * s / 6.0 + w1;
  vec2 size = vec2(textureSize(texels, 0));
  vec2 low = (cell - 0.5 + w1 / lowWeight) / size;
  vec2 high = (cell + 1.5 + w3 / (1.0 - lowWeight)) / size;
  return mix(
    mix(textureLod(texels, high, 0.0), textureLod(texels, vec2(low.x, high.y), 0.0), lowWeight.x),
    mix(textureLod(texels, vec2(high.x, low.y), 0.0), textureLod(texels, low, 0.0), lowWeight.x),
    lowWeight.y);
}

// Outlined stripes that cross the arrows of the prevailing south-westerly. The threshold is low
// enough to show one flagged node.
float getHatchOpacity(float value) {
  float insidePx = (value - 0.4) / max(fwidth(value), 1e-5) / pixelRatio;
  vec2 screen = gl_FragCoord.xy / pixelRatio + hatchOffset;
  float stripe = 1.0 - smoothstep(0.5, 1.1, abs(mod(screen.x + screen.y, PERIOD) - PERIOD / 2.0));
  float outline = 1.0 - smoothstep(1.0, 1.6, insidePx);
  return smoothstep(0.0, 0.5, insidePx) * max(0.9 * stripe, outline);
}

void main() {
  ivec2 pixel = ivec2(gl_FragCoord.xy);
  vec2 coordinate = vec2(
    texelFetch(gridCoordinates, ivec2(pixel.x, 0), 0).r,
    texelFetch(gridCoordinates, ivec2(pixel.y, 1), 0).r);
  vec4 texel = sampleSpline(coordinate);
  float value = texel.r / max(texel.g, 1e-4);
  vec4 color = textureLod(colorTable, vec2((0.5 + 255.0 * value) / 256.0, 0.5), 0.0);
  if (isHatched) color.a *= getHatchOpacity(value);

  float knownFraction = texel.g / max(texel.a, 1e-4);
  color = mix(vec4(unknownColor, 0.85), color, smoothstep(0.45, 0.55, knownFraction));

  color.a *= smoothstep(0.2, 1.0, texel.b / max(texel.a, 1e-4));
  color.a *= smoothstep(0.002, 0.08, texel.a);
  fragmentColor = vec4(color.rgb * color.a, color.a);
}`;
