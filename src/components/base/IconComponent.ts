import type {ComponentType} from 'react';

/** A Solar icon, imported by its own path. */
export type IconComponent = ComponentType<{size?: number; color?: string}>;
