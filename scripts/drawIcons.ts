import { launchChromium } from './chromium';

interface IconFile {
  name: string;
  sizePx: number;
  /** The mark's size relative to the store icon. Android masks the outer third of its icons. */
  markScale: number;
  hasBackground?: boolean;
  isMonochrome?: boolean;
}

const ICON_FILES: IconFile[] = [
  { name: 'icon', sizePx: 1024, markScale: 1, hasBackground: true },
  { name: 'adaptive-icon', sizePx: 1024, markScale: 0.68 },
  { name: 'monochrome-icon', sizePx: 1024, markScale: 0.68, isMonochrome: true },
  { name: 'notification-icon', sizePx: 96, markScale: 1.2, isMonochrome: true },
];

/** The mark is one tide: the ebb, the slack and the flood. */
function drawIcon({ sizePx, markScale, hasBackground, isMonochrome }: IconFile): string {
  const [ebb, slack, flood] = isMonochrome
    ? ['#FFF', '#FFF', '#FFF']
    : ['#FFAB4A', '#4CD97B', '#4DA8FF'];
  const background = `
    <linearGradient id="sea" x2="0" y2="1">
      <stop stop-color="#124273"/><stop offset="1" stop-color="#06182C"/>
    </linearGradient>
    <rect x="-50" y="-50" width="100" height="100" fill="url(#sea)"/>`;
  return `<body style="margin:0"><svg width="${sizePx}" height="${sizePx}" viewBox="-50 -50 100 100" style="display:block">
    ${hasBackground ? background : ''}
    <mask id="gap"><rect x="-50" y="-50" width="100" height="100" fill="#FFF"/><circle r="11.5"/></mask>
    <g transform="scale(${markScale})">
      <g mask="url(#gap)" fill="none" stroke-width="8.5" stroke-linecap="round">
        <path d="M-35 0C-30 14-25 23-18 23S-5 14 0 0" stroke="${ebb}"/>
        <path d="M35 0C30-14 25-23 18-23S5-14 0 0" stroke="${flood}"/>
      </g>
      <circle r="8" fill="${slack}"/>
    </g></svg>`;
}

async function writeIcons(): Promise<void> {
  const browser = await launchChromium();
  for (const iconFile of ICON_FILES) {
    const page = await browser.newPage({
      viewport: { width: iconFile.sizePx, height: iconFile.sizePx },
    });
    await page.setContent(drawIcon(iconFile));
    await page.screenshot({
      path: `assets/images/${iconFile.name}.png`,
      omitBackground: !iconFile.hasBackground,
    });
  }
  await browser.close();
}

void writeIcons();
