export type Attributes = Record<string, string | number>;
export type GradientStop = [offset: number, color: string, opacity?: number];

export function createElement(
  name: string,
  attributes: Attributes,
  children: string[] = [],
): string {
  const attributeList = Object.entries(attributes)
    .map(([key, value]) => ` ${key}="${value}"`)
    .join('');
  return `<${name}${attributeList}>${children.join('')}</${name}>`;
}

export function fillPath(d: string, fill: string, opacity = 1): string {
  return createElement('path', { d, fill, 'fill-opacity': opacity });
}

export function strokePath(
  d: string,
  stroke: string,
  width: number,
  opacity = 1,
): string {
  return createElement('path', {
    d,
    fill: 'none',
    stroke,
    'stroke-width': width,
    'stroke-opacity': opacity,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  });
}

export function getEllipsePath(x: number, y: number, rx: number, ry = rx) {
  const arc = `a${rx} ${ry} 0 1 0`;
  return `M${x - rx} ${y}${arc} ${2 * rx} 0${arc} ${-2 * rx} 0Z`;
}

/** Collects the `<defs>` of one document. Each method returns the `url()` of the added definition. */
export function createDefinitions(idPrefix: string) {
  const elements: string[] = [];

  function addElement(name: string, props: Attributes, children: string[]) {
    const id = `${idPrefix}-${elements.length}`;
    elements.push(createElement(name, { id, ...props }, children));
    return `url(#${id})`;
  }

  function createStops(stops: GradientStop[]) {
    return stops.map(([offset, color, opacity = 1]) =>
      createElement('stop', {
        offset,
        'stop-color': color,
        'stop-opacity': opacity,
      }),
    );
  }

  return {
    addLinearGradient: (
      [x1, y1, x2, y2]: [number, number, number, number],
      ...stops: GradientStop[]
    ) =>
      addElement(
        'linearGradient',
        { gradientUnits: 'userSpaceOnUse', x1, y1, x2, y2 },
        createStops(stops),
      ),
    /** The gradient spans the bounding box of the shape that it fills. */
    addRadialGradient: (...stops: GradientStop[]) =>
      addElement('radialGradient', {}, createStops(stops)),
    addClipPath: (d: string) =>
      addElement('clipPath', {}, [createElement('path', { d })]),
    getMarkup: () => createElement('defs', {}, elements),
  };
}

export type Definitions = ReturnType<typeof createDefinitions>;
