import type { IconArtwork } from './iconArtwork';

export interface IconTarget {
  /** Relative to the project root. */
  outputPath: string;
  sizePx: number;
  artwork: IconArtwork;
}

const IOS_ASSET_CATALOG = 'ios/Sandhya/Images.xcassets';
const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';

const IOS_ICON_SIZES_PT = [20, 29, 40, 60];
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

const STORE_ICON: IconArtwork = {
  background: { size: 100, cornerRadius: 0 },
  lotus: { size: 72, style: 'gold' },
};

const ANDROID_RESOURCES: {
  name: string;
  sizeDp: number;
  artwork: IconArtwork;
}[] = [
  {
    name: 'mipmap/ic_launcher',
    sizeDp: 48,
    artwork: {
      background: { size: 84, cornerRadius: 16 },
      lotus: { size: 60, style: 'gold' },
    },
  },
  {
    name: 'mipmap/ic_launcher_round',
    sizeDp: 48,
    artwork: createDiscArtwork(92),
  },
  // Launchers mask adaptive layers: only the central 66 of 108 dp always shows.
  {
    name: 'mipmap/ic_launcher_background',
    sizeDp: 108,
    artwork: { background: STORE_ICON.background },
  },
  {
    name: 'mipmap/ic_launcher_foreground',
    sizeDp: 108,
    artwork: { lotus: { size: 46, style: 'gold' } },
  },
  {
    name: 'mipmap/ic_launcher_monochrome',
    sizeDp: 108,
    artwork: { lotus: { size: 44, style: 'silhouette' } },
  },
  {
    name: 'drawable/ic_notification',
    sizeDp: 24,
    artwork: { lotus: { size: 98, style: 'silhouette' } },
  },
  // The splash screen shows the central 192 of 288 dp.
  {
    name: 'drawable/launch_image',
    sizeDp: 288,
    artwork: createDiscArtwork(44),
  },
];

function createDiscArtwork(diameter: number): IconArtwork {
  return {
    background: { size: diameter, cornerRadius: diameter / 2 },
    lotus: { size: diameter * 0.66, style: 'gold' },
  };
}

function getIosTargets(): IconTarget[] {
  const appIcons = IOS_ICON_SIZES_PT.flatMap(sizePt =>
    [2, 3].map(scale => ({
      outputPath: `${IOS_ASSET_CATALOG}/AppIcon.appiconset/icon-${sizePt}@${scale}x.png`,
      sizePx: sizePt * scale,
      artwork: STORE_ICON,
    })),
  );
  const launchImages = [1, 2, 3].map(scale => ({
    outputPath: `${IOS_ASSET_CATALOG}/LaunchMark.imageset/launch-mark@${scale}x.png`,
    sizePx: 128 * scale,
    artwork: createDiscArtwork(100),
  }));
  const storeIcon = {
    outputPath: `${IOS_ASSET_CATALOG}/AppIcon.appiconset/icon-1024.png`,
    sizePx: 1024,
    artwork: STORE_ICON,
  };
  return [...appIcons, ...launchImages, storeIcon];
}

function getAndroidTargets(): IconTarget[] {
  const resources = ANDROID_RESOURCES.flatMap(({ name, sizeDp, artwork }) => {
    const [resourceType, fileName] = name.split('/');
    return Object.entries(ANDROID_DENSITIES).map(([density, scale]) => ({
      outputPath: `${ANDROID_MAIN_DIRECTORY}/res/${resourceType}-${density}/${fileName}.png`,
      sizePx: sizeDp * scale,
      artwork,
    }));
  });
  const storeIcon = {
    outputPath: `${ANDROID_MAIN_DIRECTORY}/ic_launcher-playstore.png`,
    sizePx: 512,
    artwork: STORE_ICON,
  };
  return [...resources, storeIcon];
}

export function getIconTargets(): IconTarget[] {
  return [...getIosTargets(), ...getAndroidTargets()];
}
