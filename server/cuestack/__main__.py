from cuestack.cli import main

main()
