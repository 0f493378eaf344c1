// JavaScript, because Node 20 cannot start a worker thread from TypeScript source.
import { parentPort } from 'node:worker_threads';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import '@mathjax/src/js/input/tex/braket/BraketConfiguration.js';
import '@mathjax/src/js/input/tex/cancel/CancelConfiguration.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';
import '@mathjax/src/js/util/asyncLoad/esm.js';

// None of these loads code, creates links or provides \def.
const PACKAGES = ['base', 'ams', 'boldsymbol', 'braket', 'cancel'];

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);
const outputJax = new SVG({ fontCache: 'none', linebreaks: { inline: false } });

/** MathJax aligns a \tag with the edge of a page, which a drawing does not have. */
function replaceTags(tex) {
  return tex.replace(/\\tag\s*\{([^{}]*)\}/g, '\\qquad\\text{($1)}');
}

async function typesetFormula({ tex, display }) {
  // A new parser for each formula, because a parser keeps labels and declared operators.
  const inputJax = new TeX({
    packages: PACKAGES,
    formatError(_jax, error) {
      throw error;
    },
  });
  const document = mathjax.document('', { InputJax: inputJax, OutputJax: outputJax });
  return adaptor.firstChild(await document.convertPromise(replaceTags(tex), { display }));
}

parentPort.on('message', async (source) => {
  parentPort.postMessage(await typesetFormula(source).catch(() => null));
});
parentPort.postMessage('ready');
