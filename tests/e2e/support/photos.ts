export const PAPER = {
  tilt: 14,
  lean: -6,
  spin: 4,
  scale: 0.72,
  table: '#5b4330',
  shadow: 0.35,
  clutter: 3,
  blur: 0,
  light: 1,
};

const bookings = Array.from(
  { length: 34 },
  (_, line) =>
    `<tr><td>${10 + (line % 19)}.12.2026<td>Lastschrift Stadtwerke Kunde ${4711 * (line + 3)}<td align=right>-${line * 7 + 3},50 EUR`,
).join('');

const THINGS = [
  'left:2%;top:3%;width:150px;height:150px;border-radius:50%;background:#ddd;border:14px solid #922',
  'right:3%;bottom:8%;width:16px;height:380px;background:#137;rotate:12deg',
  'left:-8%;bottom:-3%;width:330px;height:130px;background:#111;border-radius:18px;rotate:-9deg',
  'right:-10%;top:-4%;width:380px;height:150px;background:#e9e4d4;rotate:17deg',
];

/** A bank statement in 9-point print on a table, with a red mark at its top left. The browser draws the perspective. */
const sceneOf = ({ tilt, lean, spin, scale, table, shadow, clutter, blur, light }) => `
  <body style="margin:0;overflow:hidden;background:#000">
  <div style="position:fixed;inset:0;perspective:1500px;filter:blur(${blur}px) brightness(${light});
    background:repeating-linear-gradient(83deg,#0000 0 9px,#0001 11px 14px,#0000 17px 31px),${table}">
    ${THINGS.slice(0, clutter)
      .map((style) => `<div style="position:absolute;${style}"></div>`)
      .join('')}
    <div style="position:absolute;left:0;top:-40px;width:1000px;height:1414px;background:#e8e4da;box-shadow:3px 5px 9px #0006;
      transform:scale(${scale}) rotateX(${tilt}deg) rotateY(${lean}deg) rotate(${spin}deg);color:#222">
      ${['left:0;top:0', 'right:0;top:0', 'right:0;bottom:0', 'left:0;bottom:0'].map((at) => `<i style="position:absolute;${at}"></i>`).join('')}
      <div style="position:absolute;left:60px;top:50px;width:80px;height:80px;background:#c00"></div>
      <h1 style="margin:70px 0 60px 170px">Kontoauszug 12/2026</h1>
      <table style="margin:0 90px;width:820px;font:15px/28px sans-serif;border:2px solid">${bookings}</table>
    </div>
    <div style="position:absolute;inset:0;background:linear-gradient(${120 + spin * 9}deg,#0000 48%,rgb(0 0 0/${shadow}) 62%)"></div>
  </div>`;

/** A camera that renders photos. Each comes with the sheet's true corners, in shares of the picture. */
export async function openStudio(browser, megapixels = 3) {
  const viewport = { width: 1000, height: 1334 };
  const page = await browser.newPage({ viewport, isMobile: false, deviceScaleFactor: Math.sqrt(megapixels / 1.334) });
  async function shoot(scene = {}) {
    await page.setContent(sceneOf({ ...PAPER, ...scene }));
    const corners = await page.$$eval('i', (marks) =>
      marks.map((mark) => mark.getBoundingClientRect()).map(({ x, y }) => ({ x: x / innerWidth, y: y / innerHeight })),
    );
    return { jpeg: await page.screenshot({ type: 'jpeg', quality: 92 }), corners };
  }
  return { shoot, close: () => page.close() };
}

export async function photoOf(page, scene = {}, megapixels = 3) {
  const studio = await openStudio(page.context().browser(), megapixels);
  const { jpeg } = await studio.shoot(scene);
  await studio.close();
  return jpeg;
}

/** Adds EXIF data with an orientation, and a description that stands for all else that a camera notes. */
export function withExif(jpeg, orientation, description) {
  const tiff = Buffer.from(
    `4d4d002a000000080002010e0002${(description.length + 1).toString(16).padStart(8, '0')}00000026011200030000000100${orientation.toString(16).padStart(2, '0')}000000000000`,
    'hex',
  );
  const exif = Buffer.concat([Buffer.from('Exif\0\0'), tiff, Buffer.from(`${description}\0`)]);
  return Buffer.concat([jpeg.subarray(0, 2), Buffer.of(0xff, 0xe1, 0, exif.length + 2), exif, jpeg.subarray(2)]);
}
