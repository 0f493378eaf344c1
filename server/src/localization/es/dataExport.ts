export const dataExport = {
  fileName: 'Mis datos de Quadside',
  readme: `Tus datos de Quadside

Cada archivo .json contiene un tipo de registro y se abre con un editor de texto o un navegador.
Las horas que terminan en Z están en UTC. La carpeta "files" contiene tu foto y todo lo que
adjuntaste a publicaciones, entregas y mensajes.

No se incluye:
- Lo que escribieron otras personas, como los mensajes que recibiste
- Las notas aún sin publicar y las que pusiste a otros
- Los nombres de los foros en los que ya no estás y los títulos de las publicaciones ajenas en ellos
- Los borradores y mensajes sin enviar, que solo están en tu dispositivo
`,
};
