const { minifySync } = require("rolldown/utils");

/** Metro's own minifier, Terser, would take a third of the web build's time. */
module.exports = function minify({ code, filename, map }) {
    // Metro has made JavaScript of every file, whatever its name says.
    const result = minifySync("module.js", code, {
        codegen: { asciiOnly: true, removeWhitespace: true },
        compress: { target: "es2020" },
        inputMap: map,
        sourcemap: true,
    });
    const error = result.errors.find(({ severity }) => severity === "Error");
    if (error) throw new Error(`Cannot minify ${filename}: ${error.message}`);
    return { code: result.code, map: result.map };
};
