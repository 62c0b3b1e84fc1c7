;; Festival loads this file before it synthesises a script.

(voice_cmu_us_slt_arctic_hts)

;; HTS voices ignore Duration_Stretch, so the speech rate is an engine parameter.
(set! hts_engine_params (append hts_engine_params '(("-r" 0.9))))

;; Words that the CMU lexicon lacks or mispronounces. Each syllable is
;; ((phones) stress), and a plural needs its own entry.
(lex.add.entry '("agni" nil (((ah g) 1) ((n iy) 0))))
(lex.add.entry '("ayurveda" nil (((aa) 1) ((y er) 0) ((v ey) 1) ((d ax) 0))))
(lex.add.entry '("dosha" nil (((d ow) 1) ((sh ax) 0))))
(lex.add.entry '("doshas" nil (((d ow) 1) ((sh ax z) 0))))
(lex.add.entry '("ganges" nil (((g ae n) 1) ((jh iy z) 0))))
(lex.add.entry '("kapha" nil (((k ah) 1) ((p ax) 0))))
(lex.add.entry '("pitta" nil (((p ih) 1) ((t ax) 0))))
(lex.add.entry '("sandalwood" nil (((s ae n) 1) ((d ax l) 0) ((w uh d) 0))))
(lex.add.entry '("scorch" nil (((s k ao r ch) 1))))
(lex.add.entry '("vata" nil (((v aa) 1) ((t ax) 0))))
