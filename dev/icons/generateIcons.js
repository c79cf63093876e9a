import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import initCanvasKit from 'canvaskit-wasm';
import { buildRoadPath } from './buildRoadPath';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Tornante/Images.xcassets';

const BACKGROUND_COLOR = '#274DD3';
const ROAD_COLOR = '#FFFFFF';
const CANVAS_SIZE = 108;
const VISIBLE_SIZE = 72;
const VISIBLE_OFFSET = (CANVAS_SIZE - VISIBLE_SIZE) / 2;

const CORNER_RATIOS = { square: 0, rounded: 0.225, circle: 0.5 };
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_LAUNCHER_SIZE_DP = 48;
const LAUNCH_ICON_SIZE_PT = 112;
const IOS_SCALES = [2, 3];
const IOS_ICON_SLOTS = [
  ...[20, 29, 40, 60].flatMap(sizePt =>
    IOS_SCALES.map(scale => ({ idiom: 'iphone', sizePt, scale })),
  ),
  { idiom: 'ios-marketing', sizePt: 1024, scale: 1 },
];

const roadPath = buildRoadPath({ hasDashes: true });

function writeOutput(relativePath, contents) {
  const outputPath = path.join(PROJECT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, contents);
}

function renderPng(canvasKit, sizePx, shape) {
  const surface = canvasKit.MakeSurface(sizePx, sizePx);
  const canvas = surface.getCanvas();
  const radius = sizePx * CORNER_RATIOS[shape];
  const bounds = canvasKit.RRectXY(canvasKit.XYWHRect(0, 0, sizePx, sizePx), radius, radius);
  canvas.clipRRect(bounds, canvasKit.ClipOp.Intersect, true);
  canvas.drawColor(canvasKit.parseColorString(BACKGROUND_COLOR));
  canvas.scale(sizePx / VISIBLE_SIZE, sizePx / VISIBLE_SIZE);
  canvas.translate(-VISIBLE_OFFSET, -VISIBLE_OFFSET);

  const road = canvasKit.Path.MakeFromSVGString(roadPath);
  road.setFillType(canvasKit.FillType.EvenOdd);
  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(canvasKit.parseColorString(ROAD_COLOR));
  canvas.drawPath(road, paint);

  // The App Store refuses an icon with an alpha channel; an opaque image is encoded without one.
  const imageInfo = {
    ...surface.imageInfo(),
    colorSpace: canvasKit.ColorSpace.SRGB,
    alphaType: shape === 'square' ? canvasKit.AlphaType.Opaque : canvasKit.AlphaType.Unpremul,
  };
  const pixels = canvas.readPixels(0, 0, imageInfo);
  return canvasKit.MakeImage(imageInfo, pixels, sizePx * 4).encodeToBytes();
}

function buildSvg() {
  const viewBox = `${VISIBLE_OFFSET} ${VISIBLE_OFFSET} ${VISIBLE_SIZE} ${VISIBLE_SIZE}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}">
  <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="${BACKGROUND_COLOR}"/>
  <path fill="${ROAD_COLOR}" fill-rule="evenodd" d="${roadPath}"/>
</svg>
`;
}

function buildVectorDrawable({ sizeDp, viewportSize, pathData }) {
  const offset = (viewportSize - CANVAS_SIZE) / 2;
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${viewportSize}"
    android:viewportHeight="${viewportSize}">
    <group android:translateX="${offset}" android:translateY="${offset}">
        <path android:fillColor="${ROAD_COLOR}" android:fillType="evenOdd" android:pathData="${pathData}" />
    </group>
</vector>
`;
}

function writeAndroidIcons(canvasKit) {
  writeOutput(
    `${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`,
    buildVectorDrawable({ sizeDp: CANVAS_SIZE, viewportSize: CANVAS_SIZE, pathData: roadPath }),
  );
  writeOutput(
    `${ANDROID_RESOURCES}/drawable/ic_notification.xml`,
    buildVectorDrawable({
      sizeDp: 24,
      viewportSize: VISIBLE_SIZE,
      pathData: buildRoadPath({ hasDashes: false }),
    }),
  );
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const writePng = (name, sizeDp, shape) =>
      writeOutput(`${ANDROID_RESOURCES}/${name}.png`, renderPng(canvasKit, sizeDp * scale, shape));
    writePng(`mipmap-${density}/ic_launcher`, ANDROID_LAUNCHER_SIZE_DP, 'rounded');
    writePng(`mipmap-${density}/ic_launcher_round`, ANDROID_LAUNCHER_SIZE_DP, 'circle');
    writePng(`drawable-${density}/launch_icon`, LAUNCH_ICON_SIZE_PT, 'rounded');
  }
}

function writeIosImageSet(canvasKit, setName, slots, shape) {
  const images = slots.map(({ idiom, sizePt, scale }) => {
    const filename = `icon-${sizePt}@${scale}x.png`;
    writeOutput(
      `${IOS_ASSETS}/${setName}/${filename}`,
      renderPng(canvasKit, sizePt * scale, shape),
    );
    const size = idiom === 'universal' ? undefined : `${sizePt}x${sizePt}`;
    return { filename, idiom, scale: `${scale}x`, size };
  });
  const contents = { images, info: { author: 'xcode', version: 1 } };
  writeOutput(`${IOS_ASSETS}/${setName}/Contents.json`, `${JSON.stringify(contents, null, 2)}\n`);
}

async function generateIcons() {
  const canvasKit = await initCanvasKit();
  const launchSlots = IOS_SCALES.map(scale => ({
    idiom: 'universal',
    sizePt: LAUNCH_ICON_SIZE_PT,
    scale,
  }));
  writeOutput('assets/icon.svg', buildSvg());
  writeAndroidIcons(canvasKit);
  writeIosImageSet(canvasKit, 'AppIcon.appiconset', IOS_ICON_SLOTS, 'square');
  writeIosImageSet(canvasKit, 'LaunchIcon.imageset', launchSlots, 'rounded');
}

generateIcons();
