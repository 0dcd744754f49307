// The Plot screen again, above the tabs, so that Back returns to the map that opened it.
export { default } from '../../(tabs)/(projects)/plot/[id]';
