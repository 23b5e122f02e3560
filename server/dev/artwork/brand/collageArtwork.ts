import type {SceneArtwork} from '../scene/sceneTypes.js';

/** The posters of the sign-in collage, in row-major order. */
export const COLLAGE_ARTWORK: SceneArtwork[] = [
  {
    light: 'disc',
    terrain: 'sea',
    motif: 'galleon',
    colors: ['#10284A', '#3F86A8', '#FFE9BE', '#08121F'],
  },
  {
    light: 'ringedDisc',
    terrain: 'skyline',
    motif: 'rooster',
    colors: ['#17414F', '#E09A32', '#FFEBA6', '#1F160C'],
  },
  {
    light: 'ringedDisc',
    terrain: 'sea',
    motif: 'shinto-shrine',
    colors: ['#2E1A58', '#CB4F8C', '#FFD9C2', '#19102B'],
  },
  {
    light: 'ringedDisc',
    terrain: 'peaks',
    motif: 'astronaut-helmet',
    colors: ['#070B18', '#36558A', '#D9EAFF', '#090C15'],
  },
  {
    light: 'disc',
    terrain: 'forest',
    motif: 'dinosaur-rex',
    colors: ['#3D0C10', '#CC3A20', '#FFCB5C', '#180A0B'],
  },
  {
    light: 'arch',
    terrain: 'sea',
    motif: 'photo-camera',
    colors: ['#1C4658', '#6FAAA6', '#FFE8C4', '#122027'],
  },
  {
    light: 'disc',
    terrain: 'dunes',
    motif: 'sand-snake',
    colors: ['#4A1A0C', '#DB6A24', '#FFD494', '#22100A'],
  },
  {
    light: 'disc',
    terrain: 'forest',
    motif: 'parachute',
    colors: ['#34409A', '#DE8DBB', '#FFF0E0', '#1E1A3C'],
  },
  {
    light: 'beam',
    terrain: 'skyline',
    motif: 'pill',
    colors: ['#04160E', '#14804A', '#A6FFC4', '#06100B'],
  },
  {
    light: 'ringedDisc',
    terrain: 'dunes',
    motif: 'cactus',
    colors: ['#1E4678', '#EDA93E', '#FFF2B8', '#2E180E'],
  },
  {
    light: 'beam',
    terrain: 'forest',
    motif: 'ufo',
    colors: ['#150B38', '#7440CF', '#EBD2FF', '#0D0820'],
  },
  {
    light: 'disc',
    terrain: 'sea',
    motif: 'shark-fin',
    colors: ['#0A3350', '#1E92B4', '#FFE2C8', '#071622'],
  },
  {
    light: 'arch',
    terrain: 'dunes',
    motif: 'envelope',
    colors: ['#522A58', '#DB735A', '#FFE7B8', '#25121A'],
  },
  {
    light: 'disc',
    terrain: 'peaks',
    motif: 'wolf-howl',
    colors: ['#0D1A3C', '#3F72B8', '#E4F1FF', '#090F20'],
  },
  {
    light: 'arch',
    terrain: 'skyline',
    motif: 'film-projector',
    colors: ['#3A0E36', '#D63C68', '#FFDDB8', '#1A0916'],
  },
  {
    light: 'beam',
    terrain: 'peaks',
    motif: 'ring',
    colors: ['#1C1810', '#94701F', '#FFE594', '#13100A'],
  },
];
