import type { PlacedLabel } from './labelLayout';
import { getLabelCss } from './labelStyles';

interface LabelElement {
  element: HTMLElement;
  /** Changes when the element's text or style has to be rewritten. */
  signature: string;
}

export type LabelRenderer = (labels: PlacedLabel[], fontScale: number) => void;

/** Creates a function that makes the children of a new element in `parent` match its labels. */
export function createLabelRenderer(parent: HTMLElement): LabelRenderer {
  const container = parent.appendChild(document.createElement('div'));
  container.className = 'labels';
  let entries = new Map<string, LabelElement>();

  return (labels, fontScale) => {
    const staleEntries = entries;
    entries = new Map();
    for (const label of labels) {
      const entry = staleEntries.get(label.key) ?? {
        element: container.appendChild(document.createElement('div')),
        signature: '',
      };
      staleEntries.delete(label.key);
      entries.set(label.key, entry);

      const signature = JSON.stringify([label.style, label.text, label.value, fontScale]);
      if (signature !== entry.signature) writeContent(entry.element, label, fontScale);
      entry.signature = signature;
      const { x, y } = label.frame;
      entry.element.style.transform = `translate(${x}px, ${y}px)`;
    }
    for (const { element } of staleEntries.values()) element.remove();
  };
}

/** Names are the user's text, so they are only ever assigned to `textContent`. */
function writeContent(element: HTMLElement, label: PlacedLabel, fontScale: number): void {
  const { style, text, value, frame, angleRad, targetId } = label;
  element.className = `label ${style}`;
  element.style.cssText = getLabelCss(style, fontScale);
  element.style.width = `${frame.width}px`;
  element.style.height = `${frame.height}px`;
  if (targetId === undefined) element.setAttribute('aria-hidden', 'true');
  else element.setAttribute('role', 'button');

  const textElement = document.createElement('span');
  textElement.textContent = text;
  if (angleRad !== undefined) textElement.style.transform = `rotate(${angleRad}rad)`;
  element.replaceChildren(textElement);
  if (value) element.appendChild(document.createElement('b')).textContent = value;
}
