import { parse, type JsxAST, type XmlAST } from 'react-native-svg';
import { z } from 'zod';
import { isValidPathData } from './svgPathData';

const DRAWN_TAG =
  /^(svg|g|defs|path|rect|circle|ellipse|line|polyline|polygon|linearGradient|radialGradient|stop)$/;
const METADATA_TAG = /^(title|desc|metadata)$|:/;

const length = z.coerce
  .string()
  .regex(/^-?(\d+(\.\d+)?|\.\d+)(px|pt|mm|cm|in|%)?$/);

const attributesSchema = z
  .object({
    id: z.coerce.string(),
    viewBox: z.string(),
    transform: z.string(),
    d: z.string().refine(isValidPathData),
    points: z.string().refine(points => isValidPathData(`M${points}`)),
    x: length,
    y: length,
    x1: length,
    y1: length,
    x2: length,
    y2: length,
    cx: length,
    cy: length,
    r: length,
    rx: length,
    ry: length,
    width: length,
    height: length,
    display: z.string(),
    opacity: length,
    fill: z.string(),
    fillOpacity: length,
    fillRule: z.enum(['evenodd', 'nonzero']),
    stroke: z.string(),
    strokeWidth: length,
    strokeOpacity: length,
    strokeLinecap: z.enum(['butt', 'round', 'square']),
    strokeLinejoin: z.enum(['miter', 'round', 'bevel']),
    gradientUnits: z.enum(['userSpaceOnUse', 'objectBoundingBox']),
    gradientTransform: z.string(),
    offset: length,
    stopColor: z.string(),
    stopOpacity: length,
  })
  .partial();

/**
 * Parses an SVG document that consists of well-formed shapes and gradients, or else returns null.
 *
 * On Android, react-native-svg throws in native code for malformed path data or lengths, where no
 * error boundary applies. An uploaded file therefore reaches it only through this function.
 */
export function parseSimpleSvg(source: string): JsxAST | null {
  try {
    return parse(source, root => addViewBox(validateElement(root)));
  } catch {
    return null;
  }
}

function validateElement(element: XmlAST): XmlAST {
  if (!DRAWN_TAG.test(element.tag)) {
    throw new Error(`Unsupported SVG element <${element.tag}>.`);
  }
  const { style, ...attributes } = element.props;
  return {
    ...element,
    props: attributesSchema.parse(Object.assign(attributes, style)),
    children: element.children
      .filter(child => typeof child !== 'string')
      .filter(child => !METADATA_TAG.test(child.tag))
      .map(validateElement),
  };
}

/** An image without a viewBox is cropped instead of scaled. */
function addViewBox(root: XmlAST): XmlAST {
  const size = [root.props.width, root.props.height].map(value =>
    parseFloat(String(value)),
  );
  return size.every(Number.isFinite)
    ? { ...root, props: { viewBox: `0 0 ${size.join(' ')}`, ...root.props } }
    : root;
}
