package enc

// classAcronyms names the object classes in use, by S-57 code. Features of other classes are not read.
var classAcronyms = map[uint16]string{
	4:   "ACHARE", // anchorage area
	5:   "BCNCAR", // beacon, cardinal
	6:   "BCNISD", // beacon, isolated danger
	7:   "BCNLAT", // beacon, lateral
	8:   "BCNSAW", // beacon, safe water
	9:   "BCNSPP", // beacon, special purpose/general
	14:  "BOYCAR", // buoy, cardinal
	15:  "BOYINB", // buoy, installation
	16:  "BOYISD", // buoy, isolated danger
	17:  "BOYLAT", // buoy, lateral
	18:  "BOYSAW", // buoy, safe water
	19:  "BOYSPP", // buoy, special purpose/general
	11:  "BRIDGE", // bridge
	13:  "BUAARE", // built-up area
	23:  "CANALS", // canal
	26:  "CAUSWY", // causeway
	20:  "CBLARE", // cable area
	21:  "CBLOHD", // cable, overhead
	30:  "COALNE", // coastline
	34:  "CONVYR", // conveyor
	27:  "CTNARE", // caution area
	38:  "DAMCON", // dam
	39:  "DAYMAR", // daymark
	42:  "DEPARE", // depth area
	43:  "DEPCNT", // depth contour
	48:  "DMPGRD", // dumping ground
	45:  "DOCARE", // dock area
	46:  "DRGARE", // dredged area
	47:  "DRYDOC", // dry dock
	49:  "DYKCON", // dyke
	51:  "FAIRWY", // fairway
	57:  "FLODOC", // floating dock
	58:  "FOGSIG", // fog signal
	55:  "FSHFAC", // fishing facility
	56:  "FSHGRD", // fishing ground
	61:  "GATCON", // gate
	63:  "HRBARE", // harbour area (administrative)
	64:  "HRBFAC", // harbour facility
	65:  "HULKES", // hulk
	69:  "LAKARE", // lake
	75:  "LIGHTS", // light
	76:  "LITFLT", // light float
	77:  "LITVES", // light vessel
	71:  "LNDARE", // land area
	74:  "LNDMRK", // landmark
	73:  "LNDRGN", // land region
	80:  "LOGPON", // log pond
	79:  "LOKBSN", // lock basin
	82:  "MARCUL", // marine farm/culture
	83:  "MIPARE", // military practice area
	84:  "MORFAC", // mooring/warping facility
	302: "M_COVR", // coverage
	301: "M_CSCL", // compilation scale of data
	308: "M_QUAL", // quality of data
	86:  "OBSTRN", // obstruction
	87:  "OFSPLF", // offshore platform
	89:  "OILBAR", // oil barrier
	90:  "PILPNT", // pile
	92:  "PIPARE", // pipeline area
	93:  "PIPOHD", // pipeline, overhead
	94:  "PIPSOL", // pipeline, submarine/on land
	95:  "PONTON", // pontoon
	98:  "PYLONS", // pylon/bridge support
	112: "RESARE", // restricted area
	114: "RIVERS", // river
	121: "SBDARE", // seabed area
	119: "SEAARE", // sea area / named water area
	122: "SLCONS", // shoreline construction
	128: "SMCFAC", // small craft facility
	118: "SNDWAV", // sand waves
	129: "SOUNDG", // sounding
	144: "TOPMAR", // top mark
	150: "TSEZNE", // traffic separation zone
	148: "TSSLPT", // traffic separation scheme  lane part
	154: "UNSARE", // unsurveyed area
	153: "UWTROC", // underwater rock / awash rock
	155: "VEGATN", // vegetation
	156: "WATTUR", // water turbulence
	158: "WEDKLP", // weed/kelp
	159: "WRECKS", // wreck
}

// attributeAcronyms names the attributes in use, by S-57 code.
var attributeAcronyms = map[uint16]string{
	2:   "BCNSHP", // beacon shape
	4:   "BOYSHP", // buoy shape
	9:   "CATBRG", // category of bridge
	10:  "CATBUA", // category of built-up area
	13:  "CATCAM", // category of cardinal mark
	15:  "CATCOA", // category of coastline
	18:  "CATCOV", // category of coverage
	23:  "CATDPG", // category of dumping ground
	26:  "CATFIF", // category of fishing  facility
	27:  "CATFOG", // category of fog signal
	29:  "CATGAT", // category of gate
	30:  "CATHAF", // category of harbour facility
	36:  "CATLAM", // category of lateral mark
	37:  "CATLIT", // category of light
	35:  "CATLMK", // category of landmark
	34:  "CATLND", // category of land region
	40:  "CATMOR", // category of mooring/warping facility
	42:  "CATOBS", // category of obstruction
	56:  "CATREA", // category of restricted area
	65:  "CATSCF", // category of small craft facility
	59:  "CATSEA", // category of sea area
	60:  "CATSLC", // category of shoreline construction
	66:  "CATSPM", // category of special purpose mark
	70:  "CATWED", // category of weed/kelp
	71:  "CATWRK", // category of wreck
	72:  "CATZOC", // category of zone of confidence data
	75:  "COLOUR", // colour
	76:  "COLPAT", // colour pattern
	81:  "CONDTN", // condition
	80:  "CSCALE", // compilation scale
	87:  "DRVAL1", // depth range value 1
	88:  "DRVAL2", // depth range value 2
	93:  "EXPSOU", // exposition of sounding
	94:  "FUNCTN", // function
	95:  "HEIGHT", // height
	98:  "HORCLR", // horizontal clearance
	102: "INFORM", // information
	107: "LITCHR", // light characteristic
	112: "NATCON", // nature of construction
	114: "NATQUA", // nature of surface - qualifying terms
	113: "NATSUR", // nature of surface
	116: "OBJNAM", // object name
	118: "PEREND", // periodic date end
	119: "PERSTA", // periodic date start
	125: "QUASOU", // quality of sounding measurement
	131: "RESTRN", // restriction
	133: "SCAMIN", // scale minimum
	136: "SECTR1", // sector limit one
	137: "SECTR2", // sector limit two
	141: "SIGGRP", // signal group
	142: "SIGPER", // signal period
	149: "STATUS", // status
	156: "TECSOU", // technique of sounding measurement
	171: "TOPSHP", // topmark/daymark shape
	174: "VALDCO", // value of depth contour
	178: "VALNMR", // value of nominal range
	179: "VALSOU", // value of sounding
	182: "VERCCL", // vertical clearance, closed
	181: "VERCLR", // vertical clearance
	183: "VERCOP", // vertical clearance, open
	184: "VERCSA", // vertical clearance, safe
	187: "WATLEV", // water level effect
}
