import {range} from 'es-toolkit';

const FIRST_NAMES = (
  'ana bia caio dani duda enzo fabi gabi gui iara joao juju leo lulu malu ' +
  'nando nina otavio pedro rafa renata sofia tati thiago vini yasmin zeca lari'
).split(' ');
const SUFFIXES = (
  '.silva _rj .souza 92 _bh .cine .lima _poa 2001 .rocha _recife .filmes ' +
  '_sp .nunes 87 .doramas _ssa'
).split(' ');
const NICKNAMES = (
  'cinefilo84 dorameira plano.seq pipoca.doce cine_noir take2 maratonista ' +
  'claquete sem.spoiler ultima.fileira so.mais.um.ep chico.e.joao ' +
  'meia.entrada poscreditos legendado vhs.rebobinado lanterninha ' +
  'fora.de.foco noveleira dona.telona'
).split(' ');
const COMBINED_NAME_COUNT = 280;

interface SamplePlayer {
  email: string;
  displayName: string;
}

/** The two list lengths are coprime, so no combination repeats. */
function combineName(index: number): string {
  return `${FIRST_NAMES[index % FIRST_NAMES.length]}${SUFFIXES[index % SUFFIXES.length]}`;
}

export const SAMPLE_PLAYERS: SamplePlayer[] = [
  ...NICKNAMES,
  ...range(COMBINED_NAME_COUNT).map(combineName),
].map(displayName => ({
  email: `${displayName}@players.matine.test`,
  displayName,
}));
