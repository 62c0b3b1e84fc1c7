import type { ReactElement } from 'react';
import type {
  GuideChapter,
  Herb,
  Recipe,
  Soundscape,
  Technique,
  Track,
} from '../types/content';
import { ChapterCover } from './illustrations/chapters/ChapterCover';
import { HerbArtwork } from './illustrations/herbs/HerbArtwork';
import { RecipeArtwork } from './illustrations/recipes/RecipeArtwork';
import { Scene } from './illustrations/scenes/Scene';
import { TechniqueArtwork } from './illustrations/TechniqueArtwork';

export type IllustratedItem = Technique | Track | Recipe | Herb;
export type ArtworkItem = IllustratedItem | GuideChapter | Soundscape;

interface Props {
  item: ArtworkItem;
}

/** Fills its parent. */
export function ContentArtwork({ item }: Props): ReactElement {
  switch (item.type) {
    case 'technique':
      return <TechniqueArtwork techniqueId={item.id} />;
    case 'meditation':
    case 'episode':
      return <Scene sceneId={item.scene} />;
    case 'recipe':
      return <RecipeArtwork recipeId={item.id} />;
    case 'herb':
      return <HerbArtwork herbId={item.id} />;
    case 'guideChapter':
      return <ChapterCover chapterId={item.id} />;
    case 'soundscape':
      return <Scene sceneId={item.id} />;
  }
}
